/** @import { Routes } from './routes' */
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { IconButton } from '../components/Button';
import { useNavigator } from './routes';

/** @param {NonNullable<Routes['Plan']>} origin */
export function PlanButton(origin) {
  const navigation = useNavigator();
  return (
    <IconButton icon={CalendarPlus} label="Make a plan" onPress={() => navigation.navigate('Plan', origin)} />
  );
}
