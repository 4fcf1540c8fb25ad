// A browser reads its locale data on first use. This has it done while the app is still downloading.
(0).toLocaleString();
new Date().toLocaleDateString();
