import { countByTag, filterByPhrase } from '@picket/core';
import { useMemo, useState } from 'react';
import { askForTagHolders } from '../../api/tags';
import OfflineBar from '../../components/assets/OfflineBar';
import DeleteTagSheet from '../../components/tags/DeleteTagSheet';
import TagCard from '../../components/tags/TagCard';
import TagNameSheet from '../../components/tags/TagNameSheet';
import {
  ActionButton,
  Banner,
  BlankSlate,
  CardList,
  NoMatches,
  OptionSheet,
  Page,
  SearchField,
  Stack,
  WhenLoaded,
  Words,
} from '../../components/ui';
import { useAssets, useTags } from '../../context/OrgDataContext';
import { useLive } from '../../hooks/useLive';

const SEARCHABLE_FROM = 8;
const PURPOSE = 'Staff see only the assets and alerts that share a tag with them.';

/** Gives a tag's count among the records, or null until they have loaded. */
function useTagCount(records) {
  const counts = useMemo(() => records && countByTag(records), [records]);
  return (tagId) => (counts ? (counts.get(tagId) ?? 0) : null);
}

export default function TagsScreen({ navigation }) {
  const tags = useTags();
  const assets = useAssets();
  const members = useLive(askForTagHolders);
  const assetCountOf = useTagCount(assets.phase === 'ready' ? assets.items : null);
  const memberCountOf = useTagCount(members.holders);
  const [search, setSearch] = useState('');
  const [{ sheet, tag }, setOpened] = useState({});
  const open = (name, chosen) => setOpened({ sheet: name, tag: chosen });
  const close = () => setOpened({ tag });

  const newTag = { label: 'New tag', icon: 'add', onPress: () => open('name') };
  const menu = [
    { label: 'Show assets', icon: 'cube', onPress: () => navigation.push('Assets', { tagId: tag.id }) },
    { label: 'Rename', icon: 'create', onPress: () => open('name', tag) },
    { label: 'Delete', icon: 'trash', destructive: true, onPress: () => open('delete', tag) },
  ];
  const head = (
    <Stack>
      <OfflineBar list={tags} />
      <Words variant="small" tone="muted">
        {PURPOSE}
      </Words>
      {members.phase === 'failed' && !tags.offline && (
        <Banner
          tone="warn"
          title="Couldn't count members"
          action={{ label: 'Try again', onPress: members.retry }}
        />
      )}
      {(tags.items.length >= SEARCHABLE_FROM || search !== '') && (
        <SearchField label="Search tags" value={search} onChange={setSearch} />
      )}
    </Stack>
  );

  return (
    <Page
      title="Tags"
      onBack={navigation.goBack}
      actions={tags.items.length > 0 && <ActionButton size="small" {...newTag} />}
    >
      <WhenLoaded what="tags" sources={[tags]}>
        {tags.items.length === 0 ? (
          <BlankSlate icon="pricetags" title="No tags yet" message={PURPOSE} action={newTag} />
        ) : (
          <CardList
            data={filterByPhrase(tags.items, search)}
            ListHeaderComponent={head}
            ListEmptyComponent={<NoMatches what="tags" onClear={() => setSearch('')} />}
            renderItem={({ item }) => (
              <TagCard
                tag={item}
                assetCount={assetCountOf(item.id)}
                memberCount={memberCountOf(item.id)}
                onPress={() => open('menu', item)}
              />
            )}
          />
        )}
      </WhenLoaded>
      <OptionSheet visible={sheet === 'menu'} title={tag?.name} options={menu} onClose={close} />
      {sheet === 'name' && <TagNameSheet tag={tag} onClose={close} />}
      {sheet === 'delete' && <DeleteTagSheet tag={tag} assets={assets.items} onClose={close} />}
    </Page>
  );
}
