import { router, type Href } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "./empty-state";
import { Screen } from "./screen";

interface MissingPageProps {
  title: string;
  /** Where the button leads; by default, to the dictionary. */
  wayOut?: { title: string; href: Href };
}

/** The screen for an address that names nothing. */
export function MissingPage({ title, wayOut }: MissingPageProps): ReactElement {
  const { t } = useTranslation();
  const { title: label, href } = wayOut ?? { title: t("notFound.action"), href: "/" };
  return (
    <Screen back scroll>
      <EmptyState
        icon="notFound"
        title={title}
        hint={t("notFound.hint")}
        action={{ title: label, onPress: () => router.dismissTo(href) }}
      />
    </Screen>
  );
}
