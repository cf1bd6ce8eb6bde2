import { formatJoinCode, JOINING_STEPS } from '@picket/core';
import { useState } from 'react';
import { revokeJoinCode } from '../../api/team';
import { useAdapters } from '../../context/RuntimeContext';
import { useOrganization } from '../../context/SessionContext';
import { useAction, useConfirmedAction } from '../../hooks/useAction';
import { useCopy } from '../../hooks/useCopy';
import { ActionButton, Row, Section } from '../ui';
import MailCodeSheet from './MailCodeSheet';

const REVOKE = {
  title: 'Revoke this code?',
  message: 'Nobody else can join with it. Those who already joined stay on the team.',
  confirmLabel: 'Revoke',
  destructive: true,
};

/** The ways to pass an open code on, then the children, then Revoke. */
export default function JoinCodeActions({ code, children }) {
  const { sharing } = useAdapters();
  const organization = useOrganization();
  const [mailing, setMailing] = useState(false);

  const copy = useCopy('Code copied');
  const share = useAction(
    () => sharing.shareText(`Join ${organization.name} on Picket. ${JOINING_STEPS} ${formatJoinCode(code)}`),
    "Couldn't share, retry",
  );
  const revoke = useConfirmedAction(() => REVOKE, revokeJoinCode, "Couldn't revoke, retry");

  return (
    <>
      <Section title="Pass it on">
        <Row icon="copy" label="Copy" trailing={null} onPress={() => copy.run(formatJoinCode(code))} />
        <Row icon="share-social" label="Share" trailing={null} onPress={() => share.run()} />
        <Row icon="mail" label="Send by email" onPress={() => setMailing(true)} />
      </Section>
      {children}
      <ActionButton
        kind="destructive"
        icon="ban"
        label="Revoke code"
        busy={revoke.busy}
        onPress={() => revoke.run(code)}
      />
      <MailCodeSheet code={code} visible={mailing} onClose={() => setMailing(false)} />
    </>
  );
}
