/**
 * No platform gives a code: these are the words of browsers, SQLite and the file systems. A file
 * error on iOS arrives only as a sentence in the app's language.
 */
const OUT_OF_ROOM =
  /quota|disk is full|no space left|ENOSPC|Code=640|out of space|enough space|недостаточно.* места/i;

export function isOutOfRoom(error: unknown): boolean {
  return OUT_OF_ROOM.test(String(error));
}
