import { QueryClientProvider } from "@tanstack/react-query";
import { type ReactElement, type ReactNode, useState } from "react";
import { I18nextProvider } from "react-i18next";
import {
  createSnackbarStore,
  SnackbarContext,
} from "../common/hooks/useSnackbar";
import { createTranslator } from "../common/translations/createTranslator";
import { selectLocale } from "../common/translations/selectLocale";
import { createQueryClient } from "./createQueryClient";
import { type Services, ServicesContext } from "./services";

interface Props {
  services: Services;
  children: ReactNode;
}

export function DataProviders({ services, children }: Props): ReactElement {
  const [snackbarStore] = useState(createSnackbarStore);
  const [translator] = useState(() =>
    createTranslator(selectLocale("system", services.getDeviceLocales())),
  );
  const [queryClient] = useState(() =>
    createQueryClient((errorCode) =>
      snackbarStore
        .getState()
        .showSnackbar({ text: translator.t(`errors.${errorCode}`) }),
    ),
  );
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <I18nextProvider i18n={translator}>
          <SnackbarContext value={snackbarStore}>{children}</SnackbarContext>
        </I18nextProvider>
      </QueryClientProvider>
    </ServicesContext>
  );
}
