import fc from "fast-check";

import { isIndexed, locateClip, packClips } from "./clip-index";
import { packIndexSchema } from "./pack-format";

const key = fc.string({ unit: fc.constantFrom(..."'?asScC"), minLength: 1, maxLength: 4 });
const clips = fc.uniqueArray(fc.record({ key, bytes: fc.uint8Array({ minLength: 1 }) }), {
  selector: (clip) => clip.key,
  size: "medium",
});

it("finds exactly the clip that was packed under a key, and none for any other key", () => {
  fc.assert(
    fc.property(clips, fc.integer({ min: 1, max: 60 }), key, (packed, shardSize, other) => {
      const shards: Buffer[] = [];
      const index = packClips(packed, shardSize, (parts) =>
        String(shards.push(Buffer.concat(parts)) - 1),
      );
      for (const asked of [other, ...packed.map((clip) => clip.key)]) {
        const place = locateClip(index, asked);
        const found = place
          ? shards[Number(place.shard)]?.subarray(place.offset, place.offset + place.size)
          : undefined;
        const bytes = packed.find((clip) => clip.key === asked)?.bytes;
        expect(found).toEqual(bytes && Buffer.from(bytes));
        expect(isIndexed(index, asked)).toBe(bytes !== undefined);
      }
    }),
    { seed: 1 },
  );
});

it("reads an index of the first format, as phones have it", () => {
  const name = "0123456789abcdef0123456789abcdef.mp3";
  const index = packIndexSchema.parse({
    format: "hv-audio-1",
    dictionaryVersion: "any",
    shards: [{ name, size: 3761, lastKey: "b'o", clips: " b'a:1985 b'o:1776" }],
  });
  expect(locateClip(index, "b'o")).toEqual({ shard: name, offset: 1985, size: 1776 });
});
