import { useLanguage } from "../../hooks/useLanguage";
import { LANGUAGE_OPTIONS, t } from "../../i18n";
import SegmentBar from "../ui/SegmentBar";

export default function LanguageSwitch({ style }) {
  const { language, changeLanguage } = useLanguage();

  return (
    <SegmentBar
      label={t("auth.language")}
      options={LANGUAGE_OPTIONS}
      value={language}
      onChange={changeLanguage}
      style={style}
    />
  );
}
