/** @import { Routes } from './routes' */
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { IconButton } from '../components/Button';
import { useMakePlan } from './routes';

/** @param {NonNullable<Routes['Plan']>} origin */
export function PlanButton(origin) {
  const makePlan = useMakePlan();
  return <IconButton icon={CalendarPlus} label="Make a plan" onPress={() => makePlan(origin)} />;
}
