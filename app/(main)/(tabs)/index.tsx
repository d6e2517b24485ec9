import { TabScreen } from '@/components/shell/TabScreen';

export default function TodayRoute() {
  return <TabScreen title="Today">{null}</TabScreen>;
}
