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

/** Labels a page "1–12", or "North–South" for courts that have other names. */
function createPageOption([first, ...others]: QueueCourt[], pageIndex: number) {
  const label = [first, others.at(-1)]
    .flatMap((court) => court?.label.replace(/^Court (?=\d+$)/, '') ?? [])
    .join('–');
  return { value: pageIndex, label, 'aria-label': `Courts ${label}` };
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
          options={pages.map(createPageOption)}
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
