import { useState } from 'react';
import { useStore } from 'zustand';

import Notice from '../components/base/Notice';
import Segmented from '../components/base/Segmented';
import TaskError from '../components/base/TaskError';
import LoadingState from '../components/base/LoadingState';
import DriveCard from '../components/drive/DriveCard';
import NoDrives from '../components/drive/NoDrives';
import CardList from '../components/layout/CardList';
import Page from '../components/layout/Page';
import useDrivePages from '../hooks/useDrivePages';
import { convoy } from '../services/convoy';

const FILTERS = [
  { value: 'all', label: 'All' },
  { value: 'solo', label: 'Solo' },
  { value: 'group', label: 'Group' },
];

const renderDrive = ({ item }) => <DriveCard drive={item} />;

export default function HistoryScreen() {
  const [filter, setFilter] = useState('all');
  const pages = useDrivePages(filter);
  const syncError = useStore(convoy.sync.store, ({ restored, error }) => (restored ? error : null));
  return (
    <Page scrolls={false} title="History">
      <CardList
        data={pages.data ?? []}
        renderItem={renderDrive}
        onEndReached={pages.showMore}
        header={
          <>
            <Segmented label="Which drives" options={FILTERS} value={filter} onChange={setFilter} />
            <TaskError task={pages} />
            {syncError && (
              <Notice
                status="warning"
                text={`Backup is waiting. ${syncError}`}
                action={{ label: 'Retry', onPress: () => convoy.sync.now() }}
              />
            )}
          </>
        }
        ListEmptyComponent={
          pages.pending ? (
            <LoadingState />
          ) : (
            <NoDrives title={filter === 'all' ? undefined : `No ${filter} drives yet`} />
          )
        }
      />
    </Page>
  );
}
