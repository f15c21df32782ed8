import {Skia} from '@shopify/react-native-skia';
import {fetchFallbackFont} from '../../lib/platform/canvas';

const FAMILY = 'Terminal';

const MAX_PARAGRAPHS = 512;

const UNBOUNDED = 10000;

/** Draws what the terminal's font cannot: other scripts, emoji and combined characters. Skia's paragraphs shape them with the system's fonts. */
export class FallbackText {
    static families = [];
    static provider = null;
    static builder = null;

    paragraphs = new Map();

    /** `onNewFont` is called when characters that were drawn as missing can now be drawn. */
    constructor(typeface, onNewFont) {
        this.onNewFont = onNewFont;

        if (FallbackText.provider === null) {
            FallbackText.provider = Skia.TypefaceFontProvider.Make();
            FallbackText.register(typeface, FAMILY);
        }
    }

    static register(typeface, family) {
        FallbackText.provider.registerFont(typeface, family);
        FallbackText.families.push(family);

        // A builder knows only the fonts from before it was made. Android's has no dispose, but only the preview registers a second font.
        FallbackText.builder?.dispose();
        FallbackText.builder = Skia.ParagraphBuilder.Make({}, FallbackText.provider);
    }

    /** Centres one character in `width`, on the baseline, and shrinks it if it is wider. */
    draw(canvas, text, {left, width, baseline, fontSize, color}) {
        const key = color + text;
        const {paragraph, natural, ascent} = this.paragraphs.get(key) ?? this.layOut(key, text, {fontSize, color: Skia.Color(color)});
        const scale = Math.min(1, width / natural);

        canvas.save();
        canvas.translate(left + (width - natural * scale) / 2, baseline - ascent * scale);
        canvas.scale(scale, scale);
        paragraph.paint(canvas, 0, 0);
        canvas.restore();
    }

    layOut(key, text, style) {
        if (this.paragraphs.size === MAX_PARAGRAPHS) {
            this.clear();
        }

        const {builder} = FallbackText;

        builder.pushStyle({...style, fontFamilies: FallbackText.families});
        builder.addText(text);

        const paragraph = builder.build();

        builder.reset();
        paragraph.layout(UNBOUNDED);
        this.paragraphs.set(key, {paragraph, natural: paragraph.getLongestLine(), ascent: paragraph.getLineMetrics()[0]?.baseline ?? 0});
        this.lookForFont(text.codePointAt(0));

        return this.paragraphs.get(key);
    }

    async lookForFont(codePoint) {
        const font = await fetchFallbackFont(codePoint);

        // Skia cannot read every format that a computer has fonts in.
        const typeface = font && Skia.Typeface.MakeFreeTypeFaceFromData(Skia.Data.fromBytes(font.bytes));

        if (typeface) {
            FallbackText.register(typeface, font.name);
            this.clear();
            this.onNewFont();
        }
    }

    clear() {
        this.paragraphs.forEach(({paragraph}) => paragraph.dispose());
        this.paragraphs.clear();
    }
}
