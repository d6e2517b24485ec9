import { TabScreen } from '@/components/shell/TabScreen';

export default function AuraRoute() {
  return <TabScreen title="Aura">{null}</TabScreen>;
}
