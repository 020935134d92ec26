import { Share, StyleSheet, View } from "react-native";

import { useAction } from "../../hooks/useAction";
import { useToday } from "../../hooks/useToday";
import { t } from "../../i18n";
import { colors, radii, spacing } from "../../theme";
import { formatCode } from "../../utils/adminText";
import { formatTimestamp } from "../../utils/dateText";
import { formatPhone } from "../../utils/text";
import Button from "../ui/Button";
import Notice from "../ui/Notice";
import Sheet from "../ui/Sheet";
import Text from "../ui/Text";

/** The only view of an invitation or a reset code: neither the phone nor the server stores it. */
export default function IssuedCodeSheet({ issuedCode: { user, code, expiresAt }, onClose }) {
  const purpose = user.isInvited ? "invitation" : "reset";
  const values = {
    name: user.name,
    phone: formatPhone(user.phone),
    code: formatCode(code),
    time: formatTimestamp(expiresAt, useToday()),
  };
  const sharing = useAction(() => Share.share({ message: t(`admin.code.${purpose}.shareMessage`, values) }), {
    formatError: () => t("admin.code.cannotShare"),
  });

  const footer = (
    <>
      {sharing.errorMessage && <Notice tone="moderate" message={sharing.errorMessage} />}
      <Button label={t("admin.code.share")} icon="share-social-outline" onPress={() => sharing.run()} />
      <Button label={t("common.done")} variant="secondary" onPress={onClose} />
    </>
  );

  return (
    <Sheet title={t(`admin.code.${purpose}.title`)} subtitle={user.name} picture="key" tint="yellow" footer={footer}>
      <View style={styles.codeBox}>
        <Text
          selectable
          variant="display"
          color="primary"
          align="center"
          maxFontSizeMultiplier={1.1}
          style={styles.code}
        >
          {values.code}
        </Text>
        <Text variant="caption" color="secondaryText" align="center">
          {t("admin.code.validity", values)}
        </Text>
      </View>
      <Text>{t(`admin.code.${purpose}.instructions`, values)}</Text>
      <Notice
        title={t("admin.code.shownOnce")}
        message={user.email ? t("admin.code.alsoMailed", { email: user.email }) : t("admin.code.notMailed")}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  codeBox: { padding: spacing.lg, borderRadius: radii.control, backgroundColor: colors.background },
  code: { letterSpacing: 3 },
});
