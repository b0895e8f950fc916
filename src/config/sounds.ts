import bellsAsset from '../../assets/sounds/bells.wav';
import sirenAsset from '../../assets/sounds/siren.wav';
import sunriseAsset from '../../assets/sounds/sunrise.wav';
import type { SoundId } from '../domain/alarm/alarm';

export const SOUNDS: Record<SoundId, { name: string; asset: number }> = {
  sunrise: { name: 'Sunrise', asset: sunriseAsset },
  bells: { name: 'Bells', asset: bellsAsset },
  siren: { name: 'Siren', asset: sirenAsset },
};
