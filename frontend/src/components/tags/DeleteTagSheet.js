import { countOf, recordIdSchema, tagDeletionImpact } from '@picket/core';
import { useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { askForTagHolders, deleteTag } from '../../api/tags';
import { useLive } from '../../hooks/useLive';
import { useSaveForm } from '../../hooks/useSaveForm';
import { useColors } from '../../theme';
import { DELETE_FAILED, describeFailure } from '../../utils/failures';
import Monogram from '../team/Monogram';
import { Banner, Row, SaveBar, Section, Sheet, Words } from '../ui';

function describeAssets({ assetCount, untaggedCount }) {
  if (assetCount === 0) return 'No asset has this tag. It comes off every member and join code.';
  const stripped = `It comes off ${countOf(assetCount, 'asset')}, and every member and join code.`;
  if (untaggedCount === 0) return stripped;
  return `${stripped} Only admins and managers will see the ${countOf(untaggedCount, 'asset')} left with no tag.`;
}

function Impact({ impact }) {
  return (
    <>
      <Words tone="soft">{describeAssets(impact)}</Words>
      {impact.losses.length === 0 ? (
        <Banner tone="good" title="Nobody loses sight of any asset" />
      ) : (
        <Section title="Who loses sight of what">
          {impact.losses.map(({ name, assetCount }, index) => (
            <Row
              key={index}
              leading={<Monogram name={name} />}
              label={name}
              detail={`${countOf(assetCount, 'asset')}, with alerts and history`}
            />
          ))}
        </Section>
      )}
    </>
  );
}

/** Says who will lose sight of what, then deletes. Mount it to open it, so that it asks the server afresh. */
export default function DeleteTagSheet({ tag, assets, onClose }) {
  const colors = useColors();
  // Kept as they were, or the figures would count down while the tag comes off.
  const [assetsBefore] = useState(assets);
  const { phase, holders, error, retry } = useLive(askForTagHolders);
  const form = useSaveForm({
    schema: recordIdSchema,
    defaults: { id: tag.id },
    save: deleteTag,
    savedMessage: () => `“${tag.name}” deleted`,
    onSaved: onClose,
    failureMessage: DELETE_FAILED,
  });
  return (
    <Sheet
      visible
      title={`Delete “${tag.name}”?`}
      onClose={onClose}
      footer={
        <SaveBar
          form={form}
          kind="destructive"
          icon="trash"
          label="Delete tag"
          disabled={phase !== 'ready'}
        />
      }
    >
      {phase === 'loading' && (
        <ActivityIndicator aria-label="Checking who uses this tag" color={colors.fill} />
      )}
      {phase === 'failed' && (
        <Banner
          tone="warn"
          title="Couldn't check who uses this tag"
          message={describeFailure(error)}
          action={{ label: 'Try again', onPress: retry }}
        />
      )}
      {phase === 'ready' && <Impact impact={tagDeletionImpact(tag.id, assetsBefore, holders)} />}
    </Sheet>
  );
}
