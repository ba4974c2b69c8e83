export default {
  manual_legend_red: 'Categories 1 and 2; formerly I',
  manual_legend_yellow: 'Category 3; formerly II',
  manual_legend_blue: 'Category 4; formerly III',
  manual_legend_green: 'Category 5; formerly IV',
  manual_search: {
    title: 'Finding a product',
    sections: [
      {
        title: 'Type what you know',
        text: 'On Home, type at least 2 letters of a trade name, ingredient, company, crop, pest or registration number. Accents, capitals and hyphens do not matter, and you need no internet.',
      },
      {
        title: 'Straight to the dose',
        text: 'Type the pest and the crop, such as “cogollero maize”, and tap a product: it opens on that crop’s doses. Pests go by their Spanish or scientific name. The closest names come first and, among them, those marked “Has dose table”.',
      },
      {
        title: 'Tomato and tomatillo',
        text: 'Jitomate (tomato) and tomate de cáscara (tomatillo) are different crops. A sheet that says only “Tomate” is listed apart: check on the label which one it means.',
      },
      {
        title: 'Prohibited ingredients',
        text: 'If you search for an ingredient on our prohibited list, you see since when it has been banned. The list does not hold every ban.',
      },
      {
        title: 'Without opening the app',
        text: 'On an iPhone, products appear in the system search. On Android that depends on the phone; press and hold the Fitoteca icon to see your favourite and recent products.',
      },
    ],
  },
  manual_browse: {
    title: 'Browsing and filtering',
    sections: [
      {
        title: 'Browse',
        text: 'The Browse tab lists the catalog by crop, pest, ingredient, company and type. Slide along the letters at the edge to jump through a list.',
      },
      {
        title: 'Advanced filter',
        text: 'Tap the button beside the search box. A product has to meet every filter; within one filter, any of the choices will do. You see how many are left before you tap “Apply”. “Clear” removes them all.',
      },
      {
        title: 'Crop and pest',
        text: 'If you choose both, the sheet has to name that pest on that crop. Other products whose sheets we lack may be registered for that use too.',
      },
    ],
  },
  manual_product: {
    title: 'Reading a product sheet',
    sections: [
      {
        title: 'Doses',
        text: 'Choose the crop. Each card gives the dose as the manufacturer words it, its pests, timing and method, and the date of the sheet. Read the conditions: a dose can change with the soil or the growth stage.',
      },
      {
        title: 'No dose table',
        text: 'The official registry publishes no doses, so most products have none. Use the container’s dose in the calculator and the logbook. Never carry a dose from one product to another.',
      },
      {
        title: 'Composition',
        text: 'A concentration with ≈ is read from the registration number and is not fit for calculations. A formulation also says when it is inferred.',
      },
      {
        title: 'Resistance group',
        text: 'IRAC, FRAC and HRAC group insecticides, fungicides and herbicides by mode of action. To rotate, change the number: 1A and 1B are one group. “Other-group alternatives” lists options for the same use.',
      },
      {
        title: 'Residue limits',
        text: 'Each value names its authority and date. US EPA values belong to the United States. “Not available” means neither zero nor that there is no limit.',
      },
      {
        title: 'Corrections and new brands',
        text: 'Tap “Report a correction” at the end of the sheet. Companies can ask to list their brands in Menu, Contact.',
      },
    ],
  },
  manual_bands: {
    title: 'The label’s colour bands',
    sections: [
      {
        title: 'What the colour means',
        text: 'The band shows the hazard of acute poisoning to people. Green does not mean harmless: always wear the protection that the label asks for.',
      },
      {
        title: '4 is not IV',
        text: 'The current scale runs from 1 to 5 and the older one from I to IV. Category 4 is blue and IV is green. Fitoteca shows the category as published.',
      },
      {
        title: 'When in doubt',
        text: 'Where sources disagree, you see the more hazardous band with a notice. Grey means that we do not have the category.',
      },
      {
        title: 'In case of poisoning',
        text: 'Tap “Poisoning” on any product’s band to call for help. Take the label to the doctor.',
      },
    ],
  },
  manual_intervals: {
    title: 'Re-entry, harvest and withdrawal',
    sections: [
      {
        title: 'On the label',
        text: 'Re-entry time is the hours to wait before entering the treated area. The pre-harvest interval (intervalo de seguridad) is the days from the last application to harvest; “SL” is no limit. For animals, withdrawal is the days before their meat or milk may be used.',
      },
      {
        title: 'How Fitoteca counts them',
        text: 'They count from the end time or, without one, from the end of the day. On each site the latest date rules, and harvest never comes before re-entry. If the sheet gives several periods, such as grain and forage, the longest counts.',
      },
      {
        title: 'Unknown is not clear',
        text: 'If an interval is missing, the site says “Interval unknown: check the label” and names the product. Tap it to copy the period from the container or to mark “The label gives none”.',
      },
    ],
  },
  manual_compare: {
    title: 'Favourites and comparing',
    sections: [
      {
        title: 'Favourites',
        text: 'Tap the star on a product to save it. In the Favourites tab, sort them by date or name, and swipe one left to remove it; “Undo” brings it back.',
      },
      {
        title: 'Comparing two products',
        text: 'Tap the scales on a product and choose the other one. You can also tick two in “Same ingredients”, among the alternatives, or in Favourites after tapping “Compare”. Rows that differ are marked “Different”. “Swap” replaces either side.',
      },
    ],
  },
  manual_calculator: {
    title: 'Calculating a mix',
    sections: [
      {
        title: 'The four inputs',
        text: 'Open the calculator on Home or with “Calculate dose”, which fills in that use’s minimum dose. Type the dose with its unit, the area, the spray volume of your calibrated equipment and the tank size. A dose outside the sheet’s range gets a warning.',
      },
      {
        title: 'When the last tank is partial',
        text: 'You see two options: equal loads that do not fill the tank, or full tanks and a smaller last load. Follow only one, and always mix the product with the water shown beside it.',
      },
      {
        title: 'Fertilizer, livestock and premises',
        text: 'Choose “No water” for products applied dry. Change the measure to m² or head, or choose a dose per live weight.',
      },
      {
        title: 'Numbers',
        text: 'You can type 1.5 or 1,5. Type thousands without a comma: 1500.',
      },
      {
        title: 'Saving',
        text: '“Save to logbook” turns the calculation into an entry. “Save as preset” keeps it for another day, under the bookmark at the top.',
      },
    ],
  },
  manual_logbook: {
    title: 'Keeping the logbook',
    sections: [
      {
        title: 'Clients and sites',
        text: 'In Logbook, add a client, ranch or company, and then its sites: plots, pastures or premises. Deleting a site keeps its entries under “No site”; deleting a client deletes them.',
      },
      {
        title: 'Logging an application',
        text: 'Tap “Log application” on the client or on a product. Date, product, dose and treated quantity are enough; the total is calculated and you can correct it. If the product is not in the catalog, type its name.',
      },
      {
        title: 'For an audit',
        text: 'Under “Intervals and audit”, record the end time, intervals, variety, equipment, weather, who authorised it and the lot.',
      },
      {
        title: 'After saving',
        text: 'The tab shows the running intervals. Open an entry to edit, repeat or delete it. Repeating a resistance group on a site gets a notice.',
      },
    ],
  },
  manual_export: {
    title: 'Exporting the logbook',
    sections: [
      {
        title: 'Choose what to export',
        text: 'In Logbook or on a client, tap “Export” and choose the client and the date range. The first and the last day are included.',
      },
      {
        title: 'PDF or CSV',
        text: 'The PDF groups by site, totals each product and has lines for signatures; you preview it before sharing. The CSV has one row per entry and opens in Excel.',
      },
    ],
  },
  manual_backup: {
    title: 'Backing up and restoring',
    sections: [
      {
        title: 'Back up often',
        text: 'Your records are only on this phone: if you lose it or delete the app, they are gone. In Menu, Backup, tap “Save backup” and send the file somewhere safe.',
      },
      {
        title: 'Restoring',
        text: 'Tap “Restore a backup” and choose the file. It merges with what you have, without duplicates and without replacing newer edits, and joins clients of the same name. A damaged file changes nothing.',
      },
    ],
  },
  manual_update: {
    title: 'Updating the catalog',
    sections: [
      {
        title: 'It updates itself',
        text: 'When you open the app with a connection, Fitoteca looks for a new version, at most every 6 hours. To do it yourself, go to Menu, Catalog update, and tap “Check now”. If anything fails, you keep the catalog that you had.',
      },
      {
        title: 'Your records do not change',
        text: 'Each entry keeps the facts of the day on which you saved it. A product that leaves the catalog keeps its name, marked “Withdrawn from catalog”. You are told if any of your favourites changed.',
      },
    ],
  },
};
