import axios, { type AxiosInstance, isAxiosError, type Method } from 'axios';

/** Calls the server directly, to arrange or inspect state. A failed request throws. */
export class JsonClient {
  private readonly http: AxiosInstance;

  constructor(baseURL: string, accessToken?: string) {
    const headers = { Authorization: accessToken && `Bearer ${accessToken}` };
    this.http = axios.create({ baseURL, headers, proxy: false });
  }

  get<Body = unknown>(url: string, params?: object): Promise<Body> {
    return this.send('get', url, { params });
  }

  post<Body = unknown>(url: string, data: object = {}): Promise<Body> {
    return this.send('post', url, { data });
  }

  put<Body = unknown>(url: string, data: object): Promise<Body> {
    return this.send('put', url, { data });
  }

  patch<Body = unknown>(url: string, data: object): Promise<Body> {
    return this.send('patch', url, { data });
  }

  delete<Body = unknown>(url: string): Promise<Body> {
    return this.send('delete', url, {});
  }

  private async send<Body>(method: Method, url: string, config: object): Promise<Body> {
    try {
      return (await this.http.request<Body>({ method, url, ...config })).data;
    } catch (error) {
      if (!isAxiosError(error) || !error.response) throw error;
      const { status, data } = error.response;
      throw new Error(`${method} ${url} returned ${status}: ${JSON.stringify(data)}`);
    }
  }
}
