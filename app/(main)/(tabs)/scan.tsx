import { TabScreen } from '@/components/shell/TabScreen';

export default function ScanRoute() {
  return <TabScreen title="Scan">{null}</TabScreen>;
}
