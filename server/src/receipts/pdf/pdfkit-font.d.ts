// pdfkit accepts a font parsed by fontkit, but @types/pdfkit lacks that overload.
declare namespace PDFKit.Mixins {
  interface PDFFont {
    font(source: import('fontkit').Font, size?: number): this;
  }
}
