import type { AxiosRequestConfig } from 'axios';

import { getAdapters } from '@/device/adapters';
import type { LocalFile } from '@/device/uploads';

import { sendAuthorizedRequest } from './authorization';
import { type SendRequest, sendRequest } from './http';
import type {
  ApiPath,
  FormFields,
  HttpMethod,
  Operation,
  RequestOptions,
  ResponseBody,
} from './types';

// A 10 MB file on a slow mobile connection needs longer than the default timeout.
const UPLOAD_TIMEOUT_MS = 180_000;

interface UntypedOptions {
  path?: Record<string, string | number>;
  query?: object;
  body?: unknown;
  idempotencyKey?: string;
  signal?: AbortSignal;
}

/** The options argument is required exactly when the endpoint has a required input. */
type OptionsArgument<Options> = object extends Options ? [options?: Options] : [options: Options];

type UploadOptions<Op> = Omit<RequestOptions<Op>, 'body'> & {
  file: LocalFile;
  fields?: FormFields<Op>;
  onProgress?: (fraction: number) => void;
};

function createConfig(method: HttpMethod, template: string, options: object = {}) {
  const { path, query, body, idempotencyKey, signal }: UntypedOptions = options;
  return {
    method,
    url: template.replace(/{(\w+)}/g, (_, name: string) => encodeURIComponent(path?.[name] ?? '')),
    params: query,
    data: body,
    headers: { 'Idempotency-Key': idempotencyKey },
    signal,
  } satisfies AxiosRequestConfig;
}

function createMethod<Method extends HttpMethod>(method: Method, send: SendRequest) {
  return <Path extends ApiPath<Method>>(
    path: Path,
    ...[options]: OptionsArgument<RequestOptions<Operation<Method, Path>>>
  ) => send<ResponseBody<Operation<Method, Path>>>(createConfig(method, path, options));
}

async function upload<Path extends ApiPath<'post'>>(
  path: Path,
  options: UploadOptions<Operation<'post', Path>>,
): Promise<ResponseBody<Operation<'post', Path>>> {
  const formData = new FormData();
  for (const [name, value] of Object.entries(options.fields ?? {})) {
    if (value !== undefined && value !== null) formData.append(name, String(value));
  }
  await getAdapters().uploads.appendFile(formData, 'file', options.file);

  const config = createConfig('post', path, options);
  return sendAuthorizedRequest({
    ...config,
    data: formData,
    // Without it, axios labels the form as URL-encoded, which Android refuses to send.
    headers: { ...config.headers, 'Content-Type': 'multipart/form-data' },
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: ({ progress = 0 }) => options.onProgress?.(Math.min(progress, 1)),
  });
}

/** The API as the signed-in user. Paths, inputs and results are typed from the OpenAPI file. */
export const api = {
  get: createMethod('get', sendAuthorizedRequest),
  post: createMethod('post', sendAuthorizedRequest),
  put: createMethod('put', sendAuthorizedRequest),
  patch: createMethod('patch', sendAuthorizedRequest),
  delete: createMethod('delete', sendAuthorizedRequest),
  upload,
};

/** The endpoints that take no access token. */
export const publicApi = { post: createMethod('post', sendRequest) };
