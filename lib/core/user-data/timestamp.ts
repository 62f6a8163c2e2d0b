import { z } from "zod";

/** The app writes UTC, but a backup may hold an offset: compare these as dates, not as strings. */
export const timestampSchema = z.iso.datetime({ offset: true });
