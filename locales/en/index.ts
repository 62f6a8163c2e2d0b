import audio from "./audio.json";
import backup from "./backup.json";
import common from "./common.json";
import dictionary from "./dictionary.json";
import education from "./education.json";
import grammar from "./grammar.json";
import licences from "./licences.json";
import progress from "./progress.json";
import settings from "./settings.json";
import study from "./study.json";
import verb from "./verb.json";

export const en = {
  audio,
  backup,
  common,
  dictionary,
  education,
  grammar,
  licences,
  progress,
  settings,
  study,
  verb,
};
