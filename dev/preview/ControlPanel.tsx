import { type ReactElement, useState } from "react";
import { DIRECTORY_CONTROLS } from "./controls/directoryControls";
import { SERVICE_CONTROLS } from "./controls/serviceControls";
import type { Control } from "./controls/types";
import type { Preview } from "./createPreview";
import { PreviewDialog } from "./PreviewDialog";

/** Changes what the stand-ins do, so that every state can be reached. */
export function ControlPanel({ preview }: { preview: Preview }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function runControl(control: Control): Promise<void> {
    try {
      await control(preview);
      setErrorMessage(null);
      setIsOpen(false);
    } catch (error) {
      setErrorMessage(error instanceof Error ? error.message : String(error));
    }
  }

  if (!isOpen) {
    return (
      <button
        className="preview-tab"
        aria-label="Preview controls"
        onClick={() => setIsOpen(true)}
      >
        Preview
      </button>
    );
  }
  return (
    <PreviewDialog
      title="Preview controls"
      closeLabel="Close"
      onClose={() => setIsOpen(false)}
    >
      {errorMessage !== null && <p role="alert">{errorMessage}</p>}
      {Object.entries({ ...DIRECTORY_CONTROLS, ...SERVICE_CONTROLS }).map(
        ([groupName, controls]) => (
          <fieldset key={groupName}>
            <legend>{groupName}</legend>
            {Object.entries(controls).map(([label, control]) => (
              <button key={label} onClick={() => void runControl(control)}>
                {label}
              </button>
            ))}
          </fieldset>
        ),
      )}
    </PreviewDialog>
  );
}
