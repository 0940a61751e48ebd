import type { ReactElement } from "react";
import { useStore } from "zustand";
import { App } from "../../src/app/App";
import { ControlPanel } from "./ControlPanel";
import type { Preview } from "./createPreview";
import { PreviewDialog } from "./PreviewDialog";
import { SamplePicker } from "./SamplePicker";

export function PreviewRoot({ preview }: { preview: Preview }): ReactElement {
  const { services, launchCount, pickerRequest, viewedFileUri } =
    useStore(preview);
  return (
    <>
      {/* Metro drops imported CSS under --no-dev, so it is served from public/. */}
      <link rel="stylesheet" href="/preview.css" />
      <App key={launchCount} services={services} />
      <ControlPanel preview={preview} />
      {pickerRequest && (
        <SamplePicker preview={preview} request={pickerRequest} />
      )}
      {viewedFileUri !== null && (
        <PreviewDialog
          title="System viewer"
          closeLabel="Close"
          onClose={() => preview.setState({ viewedFileUri: null })}
        >
          <p>A phone opens {decodeURI(viewedFileUri)} here.</p>
        </PreviewDialog>
      )}
    </>
  );
}
