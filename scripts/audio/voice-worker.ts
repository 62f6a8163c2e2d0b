/** A child process that answers each list of keys with their clips. */
import { createVoice } from "./voice";

const voice = createVoice();

process.on("message", (keys: string[]) => {
  void voice.then((say) => process.send?.(keys.map((key) => ({ key, bytes: say(key) }))));
});
