import { ensureData } from "./data/ensure-data";

void ensureData();
