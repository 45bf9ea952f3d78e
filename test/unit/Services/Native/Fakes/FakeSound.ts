/** A fake of react-native-sound. A sound loads asynchronously and plays only when it is loaded. */
export class FakeSound {
  static readonly MAIN_BUNDLE = '';
  static instances: FakeSound[] = [];
  private static currentCategory: string | null = null;

  static setCategory(category: string): void {
    FakeSound.currentCategory = category;
  }

  /** Android applies the category when it creates the player. */
  readonly category = FakeSound.currentCategory;
  isLoaded = false;
  playCount = 0;

  constructor(
    readonly fileName: string,
    _basePath: string,
    onLoad: () => void,
  ) {
    FakeSound.instances.push(this);
    setTimeout(() => {
      this.isLoaded = true;
      onLoad();
    });
  }

  play(onEnd: () => void): void {
    this.playCount += this.isLoaded ? 1 : 0;
    setTimeout(onEnd);
  }

  release(): void {
    this.isLoaded = false;
  }
}
