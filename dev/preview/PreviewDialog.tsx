import type { ReactElement, ReactNode } from "react";

interface Props {
  title: string;
  closeLabel: string;
  onClose: () => void;
  children: ReactNode;
}

/** Plain DOM, so that stand-ins are never mistaken for the app's screens. */
export function PreviewDialog({
  title,
  closeLabel,
  onClose,
  children,
}: Props): ReactElement {
  return (
    <div className="preview-scrim">
      <section className="preview-dialog" role="dialog" aria-label={title}>
        <header>
          <h2>{title}</h2>
          <button onClick={onClose}>{closeLabel}</button>
        </header>
        <div className="preview-dialog-body">{children}</div>
      </section>
    </div>
  );
}
