import { joinParts } from "../../utils/text";
import RecordPhoto from "../photos/RecordPhoto";
import PictureTile from "../ui/PictureTile";
import Row from "../ui/Row";

/** A centre with its photo. The subtitle defaults to its code and village; other props go to Row. */
export default function CentreRow({ centre, ...rowProps }) {
  return (
    <Row
      title={centre.name}
      subtitle={joinParts(centre.code, centre.village)}
      leading={
        <RecordPhoto photoKey={centre.photoKey} size={48} canOpen={false} fallback={<PictureTile picture="house" />} />
      }
      {...rowProps}
    />
  );
}
