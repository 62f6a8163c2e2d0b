/** No platform gives a code: these are the words of browsers, SQLite and the file systems. */
const OUT_OF_ROOM = /quota|disk is full|no space left|ENOSPC|Code=640/i;

export function isOutOfRoom(error: unknown): boolean {
  return OUT_OF_ROOM.test(String(error));
}
