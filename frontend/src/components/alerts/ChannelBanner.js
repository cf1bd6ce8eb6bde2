import { useEffect, useState } from 'react';
import { getDeliveryChannels } from '../../api/alerts';
import { useSites } from '../../context/OrgDataContext';
import { useFirebase } from '../../context/RuntimeContext';
import { logIfUnexpected } from '../../utils/failures';
import { Banner } from '../ui';

function titleFor({ push, email }) {
  if (!push && !email) return "Push and email aren't set up";
  if (!push) return "Push isn't set up";
  return email ? null : "Email isn't set up";
}

/** Tells an admin of a channel that the server cannot send on, before an alert needs it. */
export default function ChannelBanner({ style }) {
  const firebase = useFirebase();
  const offline = useSites((sites) => sites.offline);
  const [title, setTitle] = useState(null);

  useEffect(() => {
    if (!offline) getDeliveryChannels(firebase).then(titleFor).then(setTitle, logIfUnexpected);
  }, [firebase, offline]);

  const message = 'Nobody gets alerts that way. Ask whoever runs your Picket server.';
  return title && <Banner tone="warn" title={title} message={message} style={style} />;
}
