import { useState } from 'react';
import { useLocationAccess, type Access } from '@/hooks/useLocationAccess';
import { MapNotice } from './MapNotice';

const DENIED = 'Location is not allowed. The app needs it to show where you are and to measure by GPS.';

const REASONS: Record<Exclude<Access, 'granted'>, string> = {
  undetermined: DENIED,
  denied: DENIED,
  approximate:
    'Only approximate location is allowed, which is kilometres off. Measuring by GPS needs precise location.',
  off: 'Location is switched off on this phone. Measuring by GPS needs it on.',
};

const BY_HAND = 'Measuring by hand still works.';
const IN_BROWSER = 'Allow location in this site’s settings, beside the address bar.';

/** Says why there is no position, and leads to the setting that gives one. */
export function AccessNotice({ locating }: { locating: boolean }) {
  const { access, openSettings } = useLocationAccess(true);
  const [noSettings, setNoSettings] = useState(false);
  if (!access || access === 'granted')
    return locating && <MapNotice topic="locating" icon="gps-not-fixed" text="Finding your position…" />;
  const open = () => void openSettings().then((opened) => setNoSettings(!opened));
  return (
    <MapNotice
      topic="access"
      stacked
      icon="location-off"
      text={`${REASONS[access]} ${noSettings ? IN_BROWSER : BY_HAND}`}
      action={{ label: 'Settings', onPress: open }}
    />
  );
}
