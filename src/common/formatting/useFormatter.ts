import memoize from "lodash/memoize";
import { useTranslation } from "react-i18next";
import { createFormatter, type Formatter } from "./createFormatter";

// Intl formats are slow to construct, and every list row asks for them.
const getFormatter = memoize(createFormatter);

export function useFormatter(): Formatter {
  return getFormatter(useTranslation().i18n.language);
}
