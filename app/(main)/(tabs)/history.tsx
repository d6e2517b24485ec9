import { TabScreen } from '@/components/shell/TabScreen';

export default function HistoryRoute() {
  return <TabScreen title="History">{null}</TabScreen>;
}
