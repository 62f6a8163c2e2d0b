/** Each route gets an error boundary from its navigator, so it covers the route's own hooks too. */
import type { ReactElement } from "react";
import { ErrorBoundary } from "@/lib/components/error-boundary";
import { Screen } from "@/lib/components/screen";

interface Route {
  children: ReactElement;
}

export function guardStackScreen({ children }: Route): ReactElement {
  return (
    <ErrorBoundary frame={(report) => <Screen back>{report}</Screen>}>{children}</ErrorBoundary>
  );
}

export function guardTabScreen({ children }: Route): ReactElement {
  return <ErrorBoundary frame={(report) => <Screen>{report}</Screen>}>{children}</ErrorBoundary>;
}
