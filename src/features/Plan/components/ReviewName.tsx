import type { ReactElement } from "react";
import { Text } from "../../../common/components/Text";
import { addLineBreaks } from "../addLineBreaks";
import { splitReviewName } from "../planRows";

interface Props {
  name: string;
  reviewName: string;
}

/** Goes inside a Text. Highlights the suffix that a collision adds. */
export function ReviewName({ name, reviewName }: Props): ReactElement {
  const [stem, suffix, extension] = splitReviewName(name, reviewName);
  return (
    <>
      {addLineBreaks(stem)}
      {suffix !== "" && (
        <Text variant="detailStrong" color="primary">
          {suffix}
        </Text>
      )}
      {extension}
    </>
  );
}
