import useUnits from '../../hooks/useUnits';
import Notice from '../base/Notice';
import { changeText, unroutedText } from './route-words';

/** What the leader must know before saving `stops`: those that cannot be routed, and the change to a running trip. */
export default function RouteWarnings({ stops, preview }) {
  const units = useUnits();
  if (!preview) return null;
  const warnings = [preview.problem, preview.unrouted.length > 0 && unroutedText(stops, preview)].filter(
    Boolean,
  );
  const change = preview.before && preview.legs.length > 0 && changeText(preview, units);
  if (warnings.length > 0)
    return <Notice status="warning" text={[...warnings, change].filter(Boolean).join(' ')} />;
  return change ? <Notice icon="route" text={change} /> : null;
}
