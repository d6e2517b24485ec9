import { TabScreen } from '@/components/shell/TabScreen';

export default function CabinetRoute() {
  return <TabScreen title="Cabinet">{null}</TabScreen>;
}
