import { useState } from 'react';

import type { Club, DeskBalance, ListDeskBalancesSettlement } from '@/api/generated/api.schemas';
import { useDeskBalances } from '@/hooks/apis/desk/useDeskBalances';
import { useDeskTotals } from '@/hooks/apis/desk/useDeskTotals';
import { EmptyState, PagedList, Row, SearchField, StatTile } from '@/shared/components';
import { formatMoney } from '@/shared/helpers/money';
import { useDebouncedValue } from '@/shared/hooks/useDebouncedValue';

import { BalanceRow } from './BalanceRow';
import { SettleSheet } from './SettleSheet';

const EMPTY_STATES = {
  due: {
    title: 'Nothing to collect',
    message: 'Players who still have to pay at the club show up here.',
  },
  owed: {
    title: 'Nothing to give back',
    message: 'When something that was paid at the desk is cancelled, the refund shows up here.',
  },
};

const getBalanceKey = ({ userId, playerName }: DeskBalance) => userId ?? `guest:${playerName}`;

type BalanceListProps = { club: Club; settlement: ListDeskBalancesSettlement };

export function BalanceList({ club, settlement }: BalanceListProps) {
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim());
  const balancesQuery = useDeskBalances(club.id, settlement, search);
  const totalsQuery = useDeskTotals(club.id);
  const [selectedBalance, setSelectedBalance] = useState<DeskBalance | null>(null);
  const formatLoadedAmount = (amount?: number) =>
    amount === undefined ? '–' : formatMoney(amount, club.currency);
  const emptyState = search
    ? {
        icon: 'magnify' as const,
        title: 'No one by that name',
        message: 'Check the spelling, or try the other list.',
      }
    : EMPTY_STATES[settlement];

  return (
    <>
      <PagedList
        query={balancesQuery}
        onRefresh={() => Promise.all([balancesQuery.refetch(), totalsQuery.refetch()])}
        getKey={getBalanceKey}
        renderItem={(balance) => (
          <BalanceRow
            balance={balance}
            currency={club.currency}
            onPress={() => setSelectedBalance(balance)}
          />
        )}
        header={
          <>
            <Row>
              <StatTile
                value={formatLoadedAmount(totalsQuery.data?.dueAmount)}
                label="Due from players"
              />
              <StatTile
                value={formatLoadedAmount(totalsQuery.data?.owedAmount)}
                label="Owed to players"
              />
            </Row>
            <SearchField label="Search by name" value={searchText} onChangeText={setSearchText} />
          </>
        }
        empty={<EmptyState {...emptyState} />}
      />
      {selectedBalance && (
        <SettleSheet
          club={club}
          balance={selectedBalance}
          settlement={settlement}
          onClose={() => setSelectedBalance(null)}
        />
      )}
    </>
  );
}
