import type { LucideIcon } from 'lucide-react-native';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Info from 'lucide-react-native/icons/info';
import KeyRound from 'lucide-react-native/icons/key-round';
import Waves from 'lucide-react-native/icons/waves';
import Wind from 'lucide-react-native/icons/wind';

import type { RowIcon } from '../../domain/report/report-model';

export const ROW_ICONS: Record<RowIcon, LucideIcon> = {
  rain: CloudRain,
  floodplain: Waves,
  hurricane: Wind,
  school: GraduationCap,
  owner: KeyRound,
  info: Info,
};
