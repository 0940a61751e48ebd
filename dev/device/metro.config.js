const config = require("../createMetroConfig")(__dirname);

// A debug build always requests lazy=true. The chunk of each import() then has
// a URL above this project root, which Metro cannot serve.
function rewriteRequestUrl(url) {
  return config.server.rewriteRequestUrl(
    url.replace("lazy=true", "lazy=false"),
  );
}

module.exports = { ...config, server: { ...config.server, rewriteRequestUrl } };
