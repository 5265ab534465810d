import { type ReactNode, useState } from 'react';

import type { QueueCourt } from '@/api/generated/api.schemas';
import { ChipGroup, Row } from '@/shared/components';

/** Bounds the cards that each update renders, and the distance to the stack below them. */
const COURTS_PER_PAGE = 12;

function splitIntoPages(courts: QueueCourt[]): QueueCourt[][] {
  return Array.from({ length: Math.ceil(courts.length / COURTS_PER_PAGE) }, (_, pageIndex) =>
    courts.slice(pageIndex * COURTS_PER_PAGE, (pageIndex + 1) * COURTS_PER_PAGE),
  );
}

/** "Courts 1–12", or "North–South" for courts that have other names. */
function formatPageLabel([first, ...others]: QueueCourt[]): string {
  const range = [first?.label, others.at(-1)?.label].filter(Boolean).join('–');
  return range.replace(/^Court (\d+)–Court (\d+)$/, 'Courts $1–$2');
}

type CourtPagesProps = {
  courts: QueueCourt[];
  /** Its page is shown until the user selects another. */
  ownCourtId?: string | null;
  renderCourt: (court: QueueCourt) => ReactNode;
};

/** Lays `CourtCard`s out two to a row, below a chip for each page if there are several. */
export function CourtPages({ courts, ownCourtId, renderCourt }: CourtPagesProps) {
  const [selectedIndex, setSelectedIndex] = useState<number>();
  const pages = splitIntoPages(courts);
  const ownIndex = pages.findIndex((page) => page.some(({ id }) => id === ownCourtId));
  // A closure can remove the courts of the selected page.
  const pageIndex = Math.min(selectedIndex ?? Math.max(ownIndex, 0), pages.length - 1);

  return (
    <>
      {pages.length > 1 && (
        <ChipGroup
          label="Courts to show"
          layout="wrap"
          options={pages.map((page, index) => ({ value: index, label: formatPageLabel(page) }))}
          value={pageIndex}
          onChange={setSelectedIndex}
        />
      )}
      <Row wrap align="stretch">
        {pages[pageIndex]?.map(renderCourt)}
      </Row>
    </>
  );
}
