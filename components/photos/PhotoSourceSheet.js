import { t } from "../../i18n";
import OptionSheet from "../ui/OptionSheet";
import PictureTile from "../ui/PictureTile";

export default function PhotoSourceSheet({ title, onCamera, onGallery, onClose }) {
  const options = [
    { value: "camera", label: t("photos.camera"), leading: <PictureTile picture="camera" /> },
    {
      value: "gallery",
      label: t("photos.gallery"),
      leading: <PictureTile icon="images-outline" iconColor="information" tint="blue" />,
    },
  ];
  return (
    <OptionSheet
      title={title}
      options={options}
      onSelect={(source) => (source === "camera" ? onCamera() : onGallery())}
      onClose={onClose}
    />
  );
}
