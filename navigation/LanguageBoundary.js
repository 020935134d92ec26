import { Fragment } from "react";

import { useLanguage } from "../hooks/useLanguage";

/** Remounts `children` when the language changes, so components can call `t` without subscribing. */
export default function LanguageBoundary({ children }) {
  const { language } = useLanguage();
  return <Fragment key={language}>{children}</Fragment>;
}

export function renderScreenLayout({ children }) {
  return <LanguageBoundary>{children}</LanguageBoundary>;
}
