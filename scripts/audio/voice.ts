/** Turns an `audioKey` into an MP3. Any change to this file makes every clip anew. */
import { createMp3Encoder } from "wasm-media-encoders";

/** Any slower, and the bundled clips outgrow their limit. */
const WORDS_PER_MINUTE = 150;
const VOLUME = 70;
const KILOBITS_PER_SECOND = 32;
/** Of full scale: it leaves room for the encoder to overshoot. */
const PEAK = 0.8;
const SILENCE = 60;
/** One frame of silence: some decoders drop the last frame, and a final ת is about that short. */
const TAIL_SAMPLES = 576;

/** eSpeak's names for the phonemes that it writes otherwise. */
const ESPEAK_NAMES: Record<string, string> = { x: "X", r: 'Q"', y: "j", c: "ts", C: "tS", J: "dZ" };
const PHONEME = /'?[aeiou]|[bdfghklmnprstvyzxcSCJZ?]/g;

/** eSpeak misreads Hebrew letters, but says phonemes exactly: `[[k|a|t|'a|v|t|i]]`. */
function toEspeak(audioKey: string): string {
  const phonemes = audioKey.match(PHONEME) ?? [];
  if (phonemes.join("") !== audioKey) throw new Error(`"${audioKey}" has an unknown phoneme`);
  return `[[${phonemes.map((phoneme) => ESPEAK_NAMES[phoneme] ?? phoneme).join("|")}]]`;
}

function trimAndLevel(samples: number[]): Float32Array {
  const isSound = (sample: number): boolean => Math.abs(sample) > SILENCE;
  const sound = samples.slice(samples.findIndex(isSound), samples.findLastIndex(isSound) + 1);
  const peak = sound.reduce((loudest, sample) => Math.max(loudest, Math.abs(sample)), 0);
  if (peak === 0) throw new Error("The synthesiser gave only silence");
  const levelled = new Float32Array(sound.length + TAIL_SAMPLES);
  levelled.set(sound.map((sample) => (sample / peak) * PEAK));
  return levelled;
}

export async function createVoice(): Promise<(audioKey: string) => Uint8Array> {
  const { default: loadEspeak } = await import("@echogarden/espeak-ng-emscripten");
  const espeak = new (await loadEspeak()).eSpeakNGWorker();
  espeak.set_voice("he");
  espeak.set_rate(WORDS_PER_MINUTE);
  espeak.set_volume(VOLUME);
  const encoder = await createMp3Encoder();

  return (audioKey) => {
    const samples: number[] = [];
    espeak.synthesize(toEspeak(audioKey), (chunk) => void samples.push(...chunk));
    const sound = trimAndLevel(samples);
    encoder.configure({
      sampleRate: espeak.get_samplerate(),
      channels: 1,
      bitrate: KILOBITS_PER_SECOND,
    });
    // The encoder reuses its buffer, so the first part is copied before the second is made.
    return Buffer.concat([encoder.encode([sound]).slice(), encoder.finalize()]);
  };
}
