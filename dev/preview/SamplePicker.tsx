import type { ReactElement } from "react";
import { SheafError } from "../../src/domain/errors";
import type { FakeDirectory } from "../../test/fakes/directory/fakeDirectoryAccess";
import { type Sample, SAMPLES } from "../samples/samples";
import type { PickerRequest, Preview } from "./createPreview";
import { PreviewDialog } from "./PreviewDialog";

// A second pick must return the same directory, with the moves made in it.
const directoriesByName = new Map<string, FakeDirectory>();

interface Props {
  preview: Preview;
  request: PickerRequest;
}

/** Stands in for the system's directory picker. */
export function SamplePicker({ preview, request }: Props): ReactElement {
  function pickSample({ name, createFiles, delayMs = 0 }: Sample): void {
    const { directoryAccess } = preview.getState().services;
    const directory =
      directoriesByName.get(name) ??
      directoryAccess.addDirectory(name, createFiles(), { delayMs });
    directoriesByName.set(name, directory);
    preview.setState({ directory });
    request.resolve(directory);
  }

  function denyAccess(): void {
    request.reject(new SheafError("accessDenied", "the sample denies access"));
  }

  return (
    <PreviewDialog
      title="Sample folders"
      closeLabel="Cancel"
      onClose={() => request.resolve(null)}
    >
      {SAMPLES.map((sample) => (
        <button
          key={sample.name}
          className="preview-sample"
          onClick={() => pickSample(sample)}
        >
          <strong>{sample.name}</strong> {sample.description}
        </button>
      ))}
      <button className="preview-sample" onClick={denyAccess}>
        <strong>Locked</strong> The system denies access
      </button>
    </PreviewDialog>
  );
}
