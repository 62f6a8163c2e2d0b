import { z } from "zod";

/**
 * The app writes UTC, but a backup may hold an offset, or none for local time: compare these as
 * dates, not as strings.
 */
export const timestampSchema = z.iso.datetime({ offset: true, local: true }).max(40);
