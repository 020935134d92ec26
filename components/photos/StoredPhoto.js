import { Image } from "expo-image";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { getUploadStatus } from "../../database/mediaRepository";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { usePhoto } from "../../hooks/usePhoto";
import { useSnackbar } from "../../hooks/useSnackbar";
import { t } from "../../i18n";
import { colors } from "../../theme";
import Icon from "../ui/Icon";
import Touchable from "../ui/Touchable";
import PhotoBadge from "./PhotoBadge";
import PhotoViewer from "./PhotoViewer";

/** The part of RecordPhoto that has a key. */
export default function StoredPhoto({ photoKey, fallback, canOpen, isLarge, style }) {
  const photo = usePhoto(photoKey);
  const uploadStatus = useLiveQuery(getUploadStatus, photoKey, ["media"]).data;
  const { showSnackbar } = useSnackbar();
  const [isOpen, setIsOpen] = useState(false);

  // A thumbnail shows no badge while it loads, which would flicker in a scrolling list.
  const downloadStatus = photo.status === "loading" && !isLarge ? null : photo.status;
  const status = photo.uri || uploadStatus === "refused" ? uploadStatus : downloadStatus;

  function handlePress() {
    if (photo.uri) {
      setIsOpen(true);
    } else if (photo.status !== "loading") {
      showSnackbar(t(`photos.status.${status}`), "warning");
      photo.retry();
    }
  }

  const Frame = canOpen ? Touchable : View;
  return (
    <>
      <Frame {...(canOpen && { "aria-label": t("photos.open"), onPress: handlePress })} style={[styles.frame, style]}>
        {photo.uri ? (
          // A disk cache would keep a copy after the photo is removed from the phone.
          <Image
            source={{ uri: photo.uri }}
            recyclingKey={photoKey}
            cachePolicy="memory"
            alt={t("photos.photo")}
            style={styles.image}
          />
        ) : (
          (fallback ?? <Icon name="image-outline" size={28} color="secondaryText" />)
        )}
        <PhotoBadge status={status} hasLabel={isLarge} />
      </Frame>
      {isOpen && <PhotoViewer uri={photo.uri} onClose={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: "center", justifyContent: "center", overflow: "hidden", backgroundColor: colors.primaryTint },
  image: { position: "absolute", inset: 0 },
});
