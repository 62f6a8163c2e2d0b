declare module "@echogarden/espeak-ng-emscripten" {
  interface Synthesiser {
    set_voice(name: string): number;
    set_rate(wordsPerMinute: number): void;
    set_volume(volume: number): void;
    get_samplerate(): number;
    synthesize(text: string, onSamples: (samples: Int16Array) => void): void;
  }
  export default function load(): Promise<{ eSpeakNGWorker: new () => Synthesiser }>;
}
