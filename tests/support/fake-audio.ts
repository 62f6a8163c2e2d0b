function defaults() {
  return {
    /** The `audioKey` of each clip that was played, in order. */
    played: [] as string[],
    /** Those of them that a later tap or `stopAudio` stopped. */
    stopped: [] as string[],
    /** Which clips the app ships with. */
    isBundled: (() => true) as (audioKey: string) => boolean,
    /** Makes the player fail. */
    broken: false,
    /** The phone's own Hebrew voice, and the texts given to it. */
    voice: null as string | null,
    spoken: [] as string[],
  };
}

/** Sound under Jest, where the bytes of a clip are its key. */
export const fakeAudio = defaults();

export function resetAudio() {
  Object.assign(fakeAudio, defaults());
}

export const fakeBundledClips = {
  hasBundledClip: (key: string) => fakeAudio.isBundled(key),
  readBundledClip: (key: string) =>
    Promise.resolve(fakeAudio.isBundled(key) ? Buffer.from(key) : null),
};

export const fakePlayer = {
  playClip(bytes: Uint8Array, signal: AbortSignal) {
    if (fakeAudio.broken) return Promise.reject(new Error("The player is broken"));
    const key = Buffer.from(bytes).toString();
    const { played, stopped } = fakeAudio;
    played.push(key);
    signal.addEventListener("abort", () => stopped.push(key));
    return Promise.resolve();
  },
};

export const fakeVoice = {
  findHebrewVoice: () => Promise.resolve(fakeAudio.voice),
  speak(text: string) {
    fakeAudio.spoken.push(text);
    return Promise.resolve();
  },
};
