import type { WindowAppearance } from '@/services/WindowAppearance';

export class FakeWindowAppearance implements WindowAppearance {
  colorScheme = 'system';
  backgroundColor = '';

  setColorScheme(appearance: string): void {
    this.colorScheme = appearance;
  }

  async setBackgroundColor(color: string): Promise<void> {
    this.backgroundColor = color;
  }
}
