import { useLanguage } from "../../hooks/useLanguage";
import { LANGUAGES, t } from "../../i18n";
import SegmentedControl from "../ui/SegmentedControl";

export default function LanguageSwitch({ style }) {
  const { language, changeLanguage } = useLanguage();

  return (
    <SegmentedControl
      label={t("auth.language")}
      options={LANGUAGES}
      value={language}
      onChange={changeLanguage}
      style={style}
    />
  );
}
