/** Right and wrong differ by an icon as well as by colour. */
export const VERDICT_LOOKS = {
  correct: { icon: "check", tone: "success", ground: "successGround" },
  wrong: { icon: "close", tone: "danger", ground: "dangerGround" },
} as const;
