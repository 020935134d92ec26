import without from "lodash/without";
import { ActivityIndicator, StyleSheet } from "react-native";

import { usePhotoCapture } from "../../hooks/usePhotoCapture";
import { useSheets } from "../../hooks/useSheets";
import { t } from "../../i18n";
import { colors, radii, spacing } from "../../theme";
import Field from "../ui/Field";
import Icon from "../ui/Icon";
import Text from "../ui/Text";
import Touchable from "../ui/Touchable";
import CaptureProblemNotice from "./CaptureProblemNotice";
import PhotoSourceSheet from "./PhotoSourceSheet";
import PhotoStrip, { THUMBNAIL_SIZE } from "./PhotoStrip";

/**
 * Edits `value`, an array of up to `maxCount` photo keys; with `maxCount` 1 a new photo replaces the old one.
 * Saving a record with a key makes that record the photo's owner and queues the upload. The enclosing form needs a
 * `draftKey` to survive the app being killed while the camera is open.
 */
export default function PhotoField({ label, hint, error, value, onChange, maxCount = 1 }) {
  const { openSheet } = useSheets();
  const isSingle = maxCount === 1;
  const capture = usePhotoCapture((key) => onChange(isSingle ? [key] : [...value, key]));
  const addLabel = t(isSingle && value.length > 0 ? "photos.change" : "photos.add");

  const chooseSource = () =>
    openSheet(PhotoSourceSheet, { title: addLabel, onCamera: capture.takePhoto, onGallery: capture.choosePhoto });

  return (
    <Field label={label} hint={hint} error={capture.errorMessage ?? error}>
      <PhotoStrip photoKeys={value} onRemove={capture.isBusy ? undefined : (key) => onChange(without(value, key))}>
        {(isSingle || value.length < maxCount) && (
          <Touchable aria-label={addLabel} disabled={capture.isBusy} onPress={chooseSource} style={styles.add}>
            {capture.isBusy ? (
              <ActivityIndicator color={colors.primary} />
            ) : (
              <Icon name="camera-outline" size={26} color="primary" />
            )}
            <Text variant="small" color="primary" align="center">
              {addLabel}
            </Text>
          </Touchable>
        )}
      </PhotoStrip>
      {capture.problem && <CaptureProblemNotice capture={capture} />}
    </Field>
  );
}

const styles = StyleSheet.create({
  add: {
    width: THUMBNAIL_SIZE,
    minHeight: THUMBNAIL_SIZE,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    padding: spacing.xs,
    borderWidth: 1.5,
    borderStyle: "dashed",
    borderColor: colors.primary,
    borderRadius: radii.control,
    backgroundColor: colors.card,
  },
});
