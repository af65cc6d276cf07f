const BASE_DIRECTIVES = ["default-src 'none'", "base-uri 'none'", "frame-ancestors 'none'"];

/** Every response starts with these. Pages and static files replace some of them. */
export const DEFAULT_HEADERS = {
  'cache-control': 'no-store',
  'content-security-policy': BASE_DIRECTIVES.join('; '),
  // Browsers ignore it over plain HTTP, so loopback needs no exception.
  'strict-transport-security': 'max-age=31536000; includeSubDomains',
  'x-content-type-options': 'nosniff',
};

function createPageHeaders(extraDirectives: string[]) {
  return {
    'content-security-policy': [
      ...BASE_DIRECTIVES,
      "script-src 'self'",
      // React Native Web and Mantine create style elements at run time.
      "style-src 'self' 'unsafe-inline'",
      "img-src 'self' data:",
      "connect-src 'self'",
      "object-src 'none'",
      "form-action 'none'",
      ...extraDirectives,
    ].join('; '),
    'cross-origin-opener-policy': 'same-origin',
    'permissions-policy': 'camera=(), geolocation=(), microphone=()',
    'referrer-policy': 'no-referrer',
  };
}

export const PAGE_HEADERS = createPageHeaders([]);

/** The patient app frames the PDF viewer and the pages that staff link to. */
export const PATIENT_APP_HEADERS = createPageHeaders(["frame-src 'self' https:"]);

/** The viewer's own policy is a meta element, which cannot hold these two directives. */
export const PDF_VIEWER_HEADERS = {
  'content-security-policy': "frame-ancestors 'self'; sandbox allow-scripts",
  'referrer-policy': 'no-referrer',
};
