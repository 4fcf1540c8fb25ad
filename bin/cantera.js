#!/usr/bin/env node
require('../backend/dist/cli/main');
