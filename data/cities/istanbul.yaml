id: istanbul
name: Istanbul
countryCode: TR
lat: 41.0150
lon: 28.9750
timeZone: Europe/Istanbul
summary: The capital of the Byzantine and Ottoman empires, spread over two continents and best crossed by ferry, with mosques, bazaars and long dinners in between.
signatureId: istanbul-hagia-sophia
roomPrices: { backpacker: 2200, comfort: 6000, luxury: 19000 }
districts:
  - { name: Sultanahmet, lat: 41.0055, lon: 28.9770 }
  - { name: Sirkeci, lat: 41.0135, lon: 28.9765 }
  - { name: Karaköy, lat: 41.0240, lon: 28.9775 }
  - { name: Beyoğlu, lat: 41.0330, lon: 28.9770 }
  - { name: Beşiktaş, lat: 41.0440, lon: 29.0050 }
  - { name: Nişantaşı, lat: 41.0517, lon: 28.9914 }
  - { name: Balat, lat: 41.0310, lon: 28.9470 }
  - { name: Kadıköy, lat: 40.9880, lon: 29.0260 }
attractions:
  - id: istanbul-hagia-sophia
    name: Hagia Sophia
    localName: Ayasofya
    category: architecture
    kind: mosque
    lat: 41.0085
    lon: 28.9800
    address: Sultanahmet Meydanı
    visitMinutes: 75
    popularity: 5
    paid: true
    price: 1400
    hours: 'Mo-Th,Sa,Su 09:00-19:00; Fr 09:00-12:00,14:30-19:00'
    stepFree: partial
    website: https://muze.gov.tr
    description: >-
      Justinian's cathedral of 537 carries a dome 55 metres above the floor, and builders spent the
      next thousand years trying to match it. It became a mosque in 1453, a museum in the 1930s and
      a mosque again in 2020. Sightseers now follow the upper gallery, close to the gold Christian
      mosaics and level with the huge calligraphic roundels; the ground floor is kept for worship.
    highlights:
      - The Deesis mosaic
      - The mosaic of Empress Zoe
      - Viking graffiti on the marble parapet
    tips:
      - Cover shoulders and knees; women need a headscarf.
      - Long restoration works mean scaffolding inside and out.
    wikidata: Q12506
  - id: istanbul-blue-mosque
    name: Blue Mosque
    localName: Sultanahmet Camii
    aliases:
      - Sultan Ahmed Mosque
    category: architecture
    kind: mosque
    lat: 41.0054
    lon: 28.9768
    address: Atmeydanı Caddesi 7
    visitMinutes: 45
    popularity: 5
    paid: false
    hours: 'Mo-Th,Sa,Su 08:30-12:00,14:00-18:00; Fr 14:30-18:00'
    stepFree: partial
    description: >-
      The young Sultan Ahmed I gave his mosque six minarets and placed it squarely opposite Hagia
      Sophia. It was finished in 1617, and takes its English name from some 20,000 İznik tiles that
      line the walls and galleries. Four enormous fluted piers hold up the dome. The best sight of
      the exterior is from the courtyard, where the smaller domes appear to pile upwards.
    highlights:
      - The cascade of domes from the courtyard
      - Tulip and cypress patterns in the tiles
    tips:
      - Visits also pause for afternoon and sunset prayers, whose times shift through the year.
      - Shoes come off, and scarves are lent at the door.
    wikidata: Q80541
  - id: istanbul-topkapi-palace
    name: Topkapı Palace
    localName: Topkapı Sarayı
    category: history
    kind: palace
    lat: 41.0115
    lon: 28.9834
    address: Babıhümayun Caddesi 1
    visitMinutes: 180
    popularity: 5
    paid: true
    price: 2750
    hours: 'We-Mo 09:00-18:00'
    stepFree: partial
    website: https://www.millisaraylar.gov.tr
    description: >-
      For nearly four centuries the Ottoman sultans lived and governed in these four courtyards,
      each more private than the last. Expect low pavilions and gardens rather than one grand
      building. You see the kitchens, the council chamber, a treasury of enormous jewels and the
      relics of the Prophet, before reaching terraces above the Bosphorus. The tiled warren of the
      Harem is the best part.
    highlights:
      - The Harem
      - The Topkapı Dagger and Spoonmaker's Diamond
      - The Baghdad Pavilion
    tips:
      - Arrive at opening and go to the Harem or treasury first.
      - Cover shoulders and knees for the rooms of holy relics.
    wikidata: Q170495
  - id: istanbul-basilica-cistern
    name: Basilica Cistern
    localName: Yerebatan Sarnıcı
    category: history
    kind: cave
    lat: 41.0084
    lon: 28.9779
    address: Yerebatan Caddesi 1/3
    visitMinutes: 45
    popularity: 5
    paid: true
    price: 1950
    hours: 'Mo-Su 09:00-18:30,19:30-22:00'
    stepFree: partial
    website: https://yerebatan.com
    description: >-
      A stair beside the tram line drops into a sixth-century reservoir the size of a cathedral.
      Its brick vaults rest on 336 columns, many salvaged from older buildings, and walkways run
      just above the shallow water under slowly changing lights. In the far corner two carved
      Medusa heads serve as column bases, one sideways and one upside down. It is short, costly and
      hard to forget.
    highlights:
      - The two Medusa heads
      - The Crying Column
    tips:
      - Evening entry is quieter but costs more.
      - The walkways are wet and the roof drips.
    wikidata: Q216511
  - id: istanbul-grand-bazaar
    name: Grand Bazaar
    localName: Kapalıçarşı
    category: shopping
    kind: market
    lat: 41.0106
    lon: 28.9679
    address: Kalpakçılar Caddesi, Beyazıt
    visitMinutes: 90
    popularity: 5
    paid: false
    hours: 'Mo-Sa 09:00-19:00; Oct 29 off'
    stepFree: partial
    description: >-
      Some sixty vaulted streets and several thousand shops have grown around a strongroom built
      for Mehmed the Conqueror. Trades still cluster together: gold along the main avenue, antiques
      in the old core, then carpets, leather, lamps and a lot of fake handbags. Prices are set for
      tourists, so come for the place itself and slip into the quiet workshop courtyards around the
      edge.
    highlights:
      - The İç Bedesten at the centre
      - The small courtyard of Zincirli Han
    tips:
      - Haggling is expected, and accepting tea commits you to nothing.
      - It closes for the main religious holidays.
    wikidata: Q505954
  - id: istanbul-bosphorus-cruise
    name: Bosphorus Cruise
    localName: Boğaz Turu
    category: viewpoints
    kind: boat
    lat: 41.0173
    lon: 28.9750
    wide: true
    address: Şehir Hatları pier, Eminönü
    visitMinutes: 120
    popularity: 5
    paid: true
    price: 350
    hours: 'Mo-Su 10:00-18:00'
    stepFree: partial
    website: https://sehirhatlari.istanbul
    description: >-
      The strait between Europe and Asia was the city's grandest street, and its palaces and wooden
      summer mansions were built to be seen from the water. A short round trip from Eminönü passes
      Dolmabahçe and Ortaköy, slips under the first suspension bridge and turns near the fortress
      of Rumeli Hisarı. Tankers slide by, gulls follow the stern, and someone brings tea in small
      glasses.
    highlights:
      - Dolmabahçe's long marble front
      - The waterside mansions of the Asian shore
      - Rumeli Hisarı at the narrows
    tips:
      - The public Şehir Hatları short tour usually sails once each afternoon; private boats leave about hourly.
      - Sit on the left going north for the European shore.
  - id: istanbul-suleymaniye-mosque
    name: Süleymaniye Mosque
    localName: Süleymaniye Camii
    category: architecture
    kind: mosque
    lat: 41.0161
    lon: 28.9639
    address: Prof. Sıddık Sami Onar Caddesi
    visitMinutes: 60
    popularity: 4
    paid: false
    hours: 'Mo-Th,Sa,Su 09:00-18:00; Fr 14:30-18:00'
    stepFree: partial
    description: >-
      The architect Sinan crowned the old city's third hill with this mosque for Süleyman the
      Magnificent, completing it in 1557. It is plainer, lighter and far calmer than the Blue
      Mosque, and many people prefer it. The sultan and his wife Hürrem lie in tiled tombs in the
      garden, and the terrace behind looks over rows of little lead domes to the Golden Horn.
    highlights:
      - The terrace above the Golden Horn
      - The tombs of Süleyman and Hürrem
    tips:
      - Visits pause at prayer times; dress modestly.
      - The cafés opposite are known for stewed white beans.
    wikidata: Q178643
  - id: istanbul-spice-bazaar
    name: Spice Bazaar
    localName: Mısır Çarşısı
    aliases:
      - Egyptian Bazaar
    category: food
    kind: market
    lat: 41.0164
    lon: 28.9706
    address: Eminönü
    visitMinutes: 45
    popularity: 4
    paid: false
    hours: 'Mo-Su 08:30-19:00'
    stepFree: full
    description: >-
      This L-shaped hall was built in the 1660s so that its rents could support the New Mosque next
      door. Stalls under the vaults are heaped with pepper flakes, dried figs, teas and Turkish
      delight, and tastes are pressed on you at every step. Residents do their own buying in the
      lanes along the western wall, where cheese, olives and freshly ground coffee cost less.
    highlights:
      - Pistachio Turkish delight cut from the roll
      - The coffee and kitchenware shops of Hasırcılar Caddesi
    tips:
      - Ask the price per kilo before anything is bagged.
    wikidata: Q668641
  - id: istanbul-galata-tower
    name: Galata Tower
    localName: Galata Kulesi
    category: viewpoints
    kind: tower
    lat: 41.0256
    lon: 28.9742
    address: Galata Kulesi Sokak
    visitMinutes: 45
    popularity: 4
    paid: true
    price: 1650
    hours: 'Mo-Su 08:30-18:15,19:00-22:00'
    stepFree: none
    website: https://muze.gov.tr
    description: >-
      Genoese merchants built this stone tower in 1348 at the top of their walled colony, and the
      Ottomans later used it to watch for fires. A lift and a final stair lead to a narrow balcony
      beneath the conical cap. The view takes in every great mosque of the old city across the
      Golden Horn. The ticket is steep, and nearby roof cafés offer something similar.
    highlights:
      - The skyline from Topkapı to the Süleymaniye
      - The tower framed by Büyük Hendek Caddesi
    tips:
      - Queues are longest before sunset.
    wikidata: Q91274
  - id: istanbul-dolmabahce-palace
    name: Dolmabahçe Palace
    localName: Dolmabahçe Sarayı
    category: architecture
    kind: palace
    lat: 41.0394
    lon: 29.0017
    address: Dolmabahçe Caddesi, Beşiktaş
    visitMinutes: 150
    popularity: 4
    paid: true
    price: 2000
    hours: 'Tu-Su 09:00-17:00; Jan 01 off'
    stepFree: partial
    website: https://www.millisaraylar.gov.tr
    description: >-
      In 1856 the sultans left Topkapı for this European-style palace on the Bosphorus, whose cost
      helped to ruin the treasury. A fixed route leads through gilded reception rooms, up a
      staircase with crystal balusters and into a ceremonial hall hung with a chandelier of over
      four tonnes. In the harem wing is the modest bedroom where Atatürk died in November 1938.
    highlights:
      - The Ceremonial Hall
      - The Crystal Staircase
      - The sea gates
    tips:
      - Photography is not allowed indoors.
      - Come at opening, ahead of the cruise-ship groups.
    wikidata: Q274141
  - id: istanbul-istiklal-avenue
    name: İstiklal Avenue
    localName: İstiklal Caddesi
    category: shopping
    kind: street
    lat: 41.0342
    lon: 28.9789
    wide: true
    address: İstiklal Caddesi, Beyoğlu
    visitMinutes: 75
    popularity: 4
    paid: false
    hours: '24/7'
    stepFree: full
    description: >-
      Beyoğlu's pedestrian spine runs 1.4 kilometres from Taksim Square to the Tünel funicular,
      with a little red tram nosing through the crowd. It was the street of embassies and theatres
      in the nineteenth century, and the façades above today's chain stores show it. The interest
      lies just off the pavement, in old arcades, bookshops, hidden churches and the alleys of the
      fish market.
    highlights:
      - Çiçek Pasajı
      - The red-brick Church of St Anthony
      - The heritage tram
    tips:
      - 'Ignore friendly strangers who suggest a bar: it is a known overcharging scam.'
    wikidata: Q344348
  - id: istanbul-archaeological-museums
    name: Istanbul Archaeological Museums
    localName: İstanbul Arkeoloji Müzeleri
    category: museums
    kind: museum
    lat: 41.0117
    lon: 28.9814
    address: Osman Hamdi Bey Yokuşu
    visitMinutes: 120
    popularity: 4
    paid: true
    price: 850
    hours: 'Mo-Su 09:00-18:30'
    stepFree: partial
    website: https://muze.gov.tr
    description: >-
      Finds from across the Ottoman Empire were shipped to this neoclassical museum just below
      Topkapı. Its glory is the group of royal sarcophagi dug up at Sidon in 1887, carved so finely
      that you can see the veins on the horses and still bearing traces of paint. Further halls
      hold Greek and Roman statues and the layers of Troy. The courtyard café sits among spare
      columns.
    highlights:
      - The Alexander Sarcophagus
      - The Sarcophagus of the Mourning Women
    tips:
      - Wings close in turn for renovation, so ask what is open before paying.
    wikidata: Q636978
  - id: istanbul-chora
    name: Chora Mosque
    localName: Kariye Camii
    aliases:
      - Chora Church
    category: history
    kind: church
    lat: 41.0311
    lon: 28.9392
    address: Kariye Cami Sokak 18, Edirnekapı
    visitMinutes: 60
    popularity: 4
    paid: true
    price: 1100
    hours: 'Sa-Th 09:00-18:00'
    stepFree: partial
    website: https://muze.gov.tr
    description: >-
      A small monastery church near the land walls holds the finest Byzantine pictures in the city,
      paid for by the statesman Theodore Metochites in the early 1300s. Mosaics of the lives of
      Mary and Christ cover the entrance halls, low enough to read like a storybook, and frescoes
      fill the burial chapel. It reopened as a mosque in 2024, with most of the art still on view.
    highlights:
      - The Anastasis fresco of Christ raising Adam and Eve
      - Metochites in his great hat, offering the church
    tips:
      - Visits pause for prayers, and women need a headscarf.
      - Walk downhill afterwards to Balat.
    wikidata: Q849489
  - id: istanbul-hippodrome
    name: Hippodrome
    localName: Sultanahmet Meydanı
    aliases:
      - Sultanahmet Square
    category: history
    kind: square
    lat: 41.0060
    lon: 28.9756
    address: Atmeydanı Caddesi
    visitMinutes: 25
    popularity: 3
    paid: false
    hours: '24/7'
    stepFree: full
    description: >-
      The long square beside the Blue Mosque keeps the outline of Constantinople's chariot track,
      where rival fans once nearly toppled Justinian. The stands are gone, but three monuments from
      the central barrier remain in pits that show the old ground level: an Egyptian obelisk, a
      twisted bronze column brought from Delphi and a rough stone pillar. A domed fountain given by
      Kaiser Wilhelm II marks the northern end.
    highlights:
      - The carved base of the Obelisk of Theodosius
      - The Serpent Column
    tips:
      - It fills the time well while the mosque is closed for prayers.
  - id: istanbul-turkish-and-islamic-arts-museum
    name: Turkish and Islamic Arts Museum
    localName: Türk ve İslam Eserleri Müzesi
    category: museums
    kind: museum
    lat: 41.0063
    lon: 28.9746
    address: Atmeydanı Caddesi 12
    visitMinutes: 75
    popularity: 3
    paid: true
    price: 950
    hours: 'Mo-Su 09:00-18:30'
    stepFree: full
    website: https://muze.gov.tr
    description: >-
      The palace of İbrahim Pasha, Süleyman's grand vizier until the sultan had him strangled, now
      displays Islamic art in order of dynasty. Early Qur'an pages, metalwork and carved doors lead
      up to a hall of Seljuk and Ottoman carpets, some hanging from ceiling to floor. It is seldom
      busy, and worth an hour before you talk to any carpet dealer in the bazaar.
    highlights:
      - The thirteenth-century Seljuk carpets
      - The terrace facing the Blue Mosque
    tips:
      - Look downstairs for the exposed vaults of the Hippodrome.
    wikidata: Q525939
  - id: istanbul-galata-bridge
    name: Galata Bridge
    localName: Galata Köprüsü
    category: viewpoints
    kind: bridge
    lat: 41.0200
    lon: 28.9731
    address: Between Eminönü and Karaköy
    visitMinutes: 25
    popularity: 4
    paid: false
    hours: '24/7'
    stepFree: partial
    description: >-
      Nobody admires the concrete bridge of the 1990s for itself, but the ten-minute walk across
      the mouth of the Golden Horn is among the best in the city. Anglers line both rails at all
      hours, ferries swing in and out of the piers, and minarets stack up on the hill behind. A
      lower deck of fish restaurants and beer cafés hangs just above the water.
    highlights:
      - The Süleymaniye in silhouette at dusk
      - Grilled mackerel sandwiches at either end
    tips:
      - Check prices before ordering on the lower deck.
    wikidata: Q81523
  - id: istanbul-balat
    name: Balat and Fener
    category: neighbourhoods
    kind: street
    lat: 41.0305
    lon: 28.9480
    wide: true
    address: Vodina Caddesi
    visitMinutes: 120
    popularity: 4
    paid: false
    hours: '24/7'
    stepFree: none
    description: >-
      The old Jewish and Greek quarters climb steeply from the Golden Horn in lanes of narrow,
      bay-windowed houses. A few rows have been painted in bright colours and taken over by cafés
      and junk shops; a street away, washing still hangs between crumbling fronts. The Ecumenical
      Patriarch has his seat in Fener, below a red-brick Greek school so large that visitors
      mistake it for a castle.
    highlights:
      - The Patriarchal Church of St George
      - The cast-iron Bulgarian Church of St Stephen
      - The houses of Kiremit Caddesi
    tips:
      - The T5 tram from Eminönü stops at both Fener and Balat.
  - id: istanbul-kadikoy-market
    name: Kadıköy Market
    localName: Kadıköy Çarşısı
    category: food
    kind: market
    lat: 40.9897
    lon: 29.0247
    wide: true
    address: Güneşli Bahçe Sokak, Kadıköy
    visitMinutes: 90
    popularity: 4
    paid: false
    hours: 'Mo-Su 09:00-21:00'
    stepFree: partial
    description: >-
      A twenty-minute ferry ride to the Asian side lands you beside the best food streets in
      Istanbul. Fishmongers, pickle sellers, honey shops and old confectioners stand shoulder to
      shoulder, serving residents more than visitors. Between them are places for lahmacun, stuffed
      mussels and regional Anatolian stews. Arrive hungry, eat a little at several counters and
      finish with coffee brewed over charcoal.
    highlights:
      - A glass of pickle juice
      - Lahmacun rolled with parsley and lemon
      - The ferry crossing itself
    tips:
      - Ferries from Eminönü and Karaköy take the Istanbulkart.
  - id: istanbul-moda
    name: Moda
    category: neighbourhoods
    kind: street
    lat: 40.9810
    lon: 29.0255
    wide: true
    address: Moda Caddesi, Kadıköy
    visitMinutes: 75
    popularity: 3
    paid: false
    hours: '24/7'
    stepFree: partial
    description: >-
      South of Kadıköy's market the streets turn leafy and residential, with record shops, small
      bakeries and a great many well-fed cats. There are no monuments to tick off. People come to
      queue for ice cream, sit in the clifftop tea gardens and join the students on the grass along
      the shore, watching the sun go down behind the old city across the water.
    highlights:
      - The restored Ottoman ferry pier
      - Sunset from the shore park
    tips:
      - A small heritage tram loops up here from the Kadıköy piers.
  - id: istanbul-kadife-street
    name: Kadife Street
    localName: Kadife Sokak
    aliases:
      - Kadıköy bar street
    category: nightlife
    kind: bars
    lat: 40.9867
    lon: 29.0266
    wide: true
    address: Kadife Sokak, Kadıköy
    visitMinutes: 120
    popularity: 3
    paid: false
    hours: 'Mo-Su 18:00-02:00'
    evening: true
    stepFree: partial
    description: >-
      Much of the city's younger nightlife has moved over to Kadıköy, and this short lane, known
      simply as Bar Street, is where it gathered first. Tall old houses have a different room on
      each floor and gardens at the back, playing rock, jazz or Turkish psychedelia. Beer is
      cheaper than in Beyoğlu, nobody touts, and the crowd spills into the surrounding streets at
      weekends.
    highlights:
      - Back-garden bars in old town houses
      - Stuffed mussels from the late stalls
    tips:
      - Check the last ferry; shared yellow minibuses run to Taksim through the night.
  - id: istanbul-nevizade-street
    name: Nevizade Street
    localName: Nevizade Sokak
    category: nightlife
    kind: restaurants
    lat: 41.0350
    lon: 28.9777
    wide: true
    address: Nevizade Sokak, Beyoğlu
    visitMinutes: 120
    popularity: 3
    paid: false
    hours: 'Mo-Su 18:00-02:00'
    evening: true
    stepFree: partial
    description: >-
      Behind Beyoğlu's fish market, meyhane tables squeeze this alley down to single file. The
      routine is the same in each tavern: pick cold meze from a tray, order rakı with water and
      ice, and move on slowly to fried calamari or fish. Musicians with clarinet and drum work
      their way along, and by ten the whole street is singing or shouting. Roof bars carry on
      afterwards.
    highlights:
      - Rakı with melon and white cheese
      - Roaming fasıl bands
    tips:
      - Agree the price of fish first, and tip musicians who play at your table.
  - id: istanbul-rustem-pasha-mosque
    name: Rüstem Pasha Mosque
    localName: Rüstem Paşa Camii
    category: architecture
    kind: mosque
    lat: 41.0176
    lon: 28.9687
    address: Hasırcılar Caddesi, Tahtakale
    visitMinutes: 30
    popularity: 3
    paid: false
    hours: 'Mo-Th,Sa,Su 09:00-18:00; Fr 14:30-18:00'
    stepFree: none
    description: >-
      An easily missed stairway among the hardware stalls leads up to a terrace and this small
      mosque, which Sinan built over shops in the 1560s. Its patron, a very rich grand vizier, had
      almost every surface covered in İznik tiles from the potteries' best years. Unlike those of
      the Blue Mosque they are at eye level, so you can study the tulips and the raised tomato red.
    highlights:
      - The tiled mihrab
      - The flowering panels in the porch
    tips:
      - Visits pause at prayer times; dress modestly.
    wikidata: Q1137511
  - id: istanbul-istanbul-modern
    name: Istanbul Modern
    localName: İstanbul Modern
    category: museums
    kind: gallery
    lat: 41.0260
    lon: 28.9829
    address: Tophane İskele Caddesi 1/1, Karaköy
    visitMinutes: 90
    popularity: 3
    paid: true
    price: 900
    hours: 'Tu-Th,Sa,Su 10:00-18:00; Fr 10:00-20:00; Jan 01 off'
    stepFree: full
    website: https://www.istanbulmodern.org
    description: >-
      Turkey's leading museum of modern art moved into Renzo Piano's silvery waterfront building in
      2023. The permanent display follows Turkish painting and installation from 1945 onwards, with
      a separate gallery for photography, and most of the names will be new to foreign visitors. On
      the roof a shallow pool mirrors the old city and serves as a bath for the local gulls.
    highlights:
      - Fahrelnissa Zeid's large abstract paintings
      - The rooftop reflecting pool
    tips:
      - Take the T1 tram to Tophane.
    wikidata: Q1463961
  - id: istanbul-ortakoy
    name: Ortaköy Mosque
    localName: Büyük Mecidiye Camii
    category: architecture
    kind: mosque
    lat: 41.0473
    lon: 29.0268
    address: Mecidiye Köprüsü Sokak, Ortaköy
    visitMinutes: 45
    popularity: 3
    paid: false
    hours: 'Mo-Th,Sa,Su 09:00-18:00; Fr 14:30-18:00'
    stepFree: partial
    description: >-
      This ornate little mosque of the 1850s stands right at the water's edge, with the first
      Bosphorus bridge soaring behind it. Tall windows fill the pink and cream interior with light
      thrown up from the sea. The square outside is a favourite weekend outing, with tea houses,
      jewellery stalls and a row of kiosks that all sell kumpir, a baked potato buried in toppings.
    highlights:
      - The mosque and bridge from the ferry pier
      - Kumpir on the quay
    tips:
      - The coast road jams at weekends, so come by boat or early.
    wikidata: Q176380
  - id: istanbul-maidens-tower
    name: Maiden's Tower
    localName: Kız Kulesi
    category: viewpoints
    kind: lighthouse
    lat: 41.0211
    lon: 29.0042
    address: Off Salacak, Üsküdar
    visitMinutes: 75
    popularity: 3
    paid: true
    price: 1900
    hours: 'Mo-Su 09:00-18:00'
    stepFree: none
    website: https://kizkulesi.gov.tr
    description: >-
      A rock 200 metres off the Asian shore has held a toll post, a lighthouse and a quarantine
      station, and a legend about a princess hidden there from a snake. Shuttle boats take you out
      to climb the restored tower for a view from the middle of the shipping lanes. There is little
      inside, and many are content to look at it from the Üsküdar promenade.
    highlights:
      - The balcony view of Topkapı point
      - Sunset from the Salacak shore
    tips:
      - Check which pier the boats are using; they stop in high winds.
    wikidata: Q848397
  - id: istanbul-rumeli-fortress
    name: Rumeli Fortress
    localName: Rumeli Hisarı
    category: history
    kind: castle
    lat: 41.0847
    lon: 29.0561
    address: Yahya Kemal Caddesi, Sarıyer
    visitMinutes: 60
    popularity: 3
    paid: true
    price: 350
    hours: 'Tu-Su 09:00-17:00'
    stepFree: none
    website: https://muze.gov.tr
    description: >-
      Mehmed II threw up this fortress in about four months in 1452, at the narrowest point of the
      Bosphorus, to cut off Constantinople's supplies before his siege. Three great towers and
      their walls sprawl down a steep wooded slope to the shore. Paths climb through the grounds
      past old cannon to fine views of the strait. The road below is known for long Turkish
      breakfasts.
    highlights:
      - The view of the second bridge
      - The shore walk south to Bebek
    tips:
      - The walls and towers may be closed for restoration, leaving only the grounds.
    wikidata: Q90801
  - id: istanbul-gulhane-park
    name: Gülhane Park
    localName: Gülhane Parkı
    category: nature
    kind: park
    lat: 41.0122
    lon: 28.9800
    wide: true
    address: Alemdar Caddesi
    visitMinutes: 45
    popularity: 3
    paid: false
    hours: 'Mo-Su 06:00-22:00'
    stepFree: full
    description: >-
      Once the outer garden of Topkapı Palace, this is the only large patch of shade in the old
      city. A broad avenue of plane trees, noisy with parakeets and nesting herons, leads from the
      tram stop towards Seraglio Point. In April the beds are packed with tulips. At the far end
      stand a Roman victory column and a slope with a view up the Bosphorus.
    highlights:
      - Tulips in April
      - The Column of the Goths
    tips:
      - It makes an easy rest after Topkapı or the Archaeological Museums.
    wikidata: Q1560106
  - id: istanbul-eyup-sultan-mosque
    name: Eyüp Sultan Mosque
    localName: Eyüp Sultan Camii
    category: history
    kind: mosque
    lat: 41.0479
    lon: 28.9338
    address: Camii Kebir Sokak, Eyüpsultan
    visitMinutes: 45
    popularity: 3
    paid: false
    hours: 'Mo-Th,Sa,Su 09:00-18:00; Fr 14:30-18:00'
    stepFree: partial
    description: >-
      Istanbul's holiest Muslim site surrounds the tomb of Abu Ayyub al-Ansari, a companion of the
      Prophet who died during an Arab siege of the city. New sultans were girded with their sword
      here. Today the courtyard, shaded by an old plane tree, fills with pilgrims, wedding couples
      and boys in white capes before their circumcision. Come to watch quietly rather than for the
      architecture.
    highlights:
      - The tiled wall of the tomb
      - The Ottoman mausoleums in the lanes behind
    tips:
      - Dress conservatively, and do not photograph people at prayer.
    wikidata: Q956677
  - id: istanbul-pierre-loti-hill
    name: Pierre Loti Hill
    localName: Pierre Loti Tepesi
    category: viewpoints
    kind: cablecar
    lat: 41.0542
    lon: 28.9336
    address: İdris Köşkü Caddesi, Eyüpsultan
    visitMinutes: 60
    popularity: 3
    paid: false
    hours: 'Mo-Su 08:00-22:00'
    stepFree: partial
    description: >-
      A tea garden with checked tablecloths looks down the length of the Golden Horn from the hill
      above Eyüp. It is named after the French naval officer and novelist who is said to have sat
      here in the 1870s. A very short cable car saves the climb. Return on foot through the
      hillside cemetery, among cypresses and Ottoman gravestones topped with carved turbans.
    highlights:
      - The Golden Horn from the terrace
      - The walk down through the cemetery
    tips:
      - The cable car takes the Istanbulkart and has long queues at weekends.
  - id: istanbul-cemberlitas-hamam
    name: Çemberlitaş Hamam
    localName: Çemberlitaş Hamamı
    aliases:
      - Turkish bath
    category: history
    kind: baths
    lat: 41.0086
    lon: 28.9717
    address: Vezirhan Caddesi 8
    visitMinutes: 90
    popularity: 3
    paid: true
    price: 3500
    hours: 'Mo-Su 08:00-22:00'
    stepFree: none
    website: https://www.cemberlitashamami.com
    description: >-
      Bathers have been sweating under these domes since 1584, when the bath was built for Nurbanu,
      mother of the sultan. You lie on a heated marble slab beneath small glass skylights until an
      attendant scrubs you with a coarse mitt, buries you in foam and rinses you from a bowl. Men
      and women have separate sections. It is brisk and used to first-timers.
    highlights:
      - The domed hot room
      - The scrub and foam wash
    tips:
      - A wrap and towels are provided; bring cash to tip the attendant.
  - id: istanbul-princes-islands
    name: Büyükada
    aliases:
      - Princes' Islands
    category: nature
    kind: harbour
    lat: 40.8748
    lon: 29.1283
    wide: true
    address: Büyükada, Adalar
    visitMinutes: 240
    popularity: 3
    paid: false
    hours: '24/7'
    stepFree: partial
    description: >-
      The largest of the Princes' Islands lies about an hour and a half by ferry into the Sea of
      Marmara. Private cars are banned, so you walk, cycle or take an electric bus past the white
      wooden villas of Greek, Armenian and Jewish merchant families. A steep cobbled path through
      pines ends at the hilltop church of St George. With the crossings it takes a whole day.
    highlights:
      - The mansions of Çankaya Caddesi
      - The view from Aya Yorgi
    tips:
      - Avoid summer weekends, and note the last ferry back.
  - id: istanbul-pera-museum
    name: Pera Museum
    localName: Pera Müzesi
    category: museums
    kind: gallery
    lat: 41.0318
    lon: 28.9752
    address: Meşrutiyet Caddesi 65
    visitMinutes: 75
    popularity: 2
    paid: true
    price: 300
    hours: 'Tu-Th,Sa 10:00-19:00; Fr 10:00-22:00; Su 12:00-18:00'
    stepFree: full
    website: https://www.peramuseum.org
    description: >-
      The former Hotel Bristol houses a private collection of paintings that show how European
      ambassadors and artists saw the Ottoman court. Most Turkish visitors come for a single
      picture, Osman Hamdi Bey's The Tortoise Trainer. Smaller rooms cover Kütahya pottery and
      Anatolian weights and measures, and the upper floors hold changing exhibitions. It is a calm
      hour a block away from İstiklal Avenue.
    wikidata: Q1662392
  - id: istanbul-museum-of-innocence
    name: Museum of Innocence
    localName: Masumiyet Müzesi
    category: museums
    kind: museum
    lat: 41.0309
    lon: 28.9798
    address: Dalgıç Çıkmazı 2, Çukurcuma
    visitMinutes: 60
    popularity: 2
    paid: true
    hours: 'Tu-Su 10:00-18:00'
    website: https://www.masumiyetmuzesi.org
    description: >-
      Orhan Pamuk created this museum alongside his novel of the same name, filling a dark red
      house with the things that its lovesick narrator hoards. There is a cabinet for each chapter,
      and a wall of 4,213 cigarette ends. Even without reading the book, you get a tender picture
      of middle-class Istanbul in the 1970s. The surrounding streets are full of antique shops.
    wikidata: Q15961492
  - id: istanbul-little-hagia-sophia
    name: Little Hagia Sophia
    localName: Küçük Ayasofya Camii
    category: architecture
    kind: mosque
    lat: 41.0028
    lon: 28.9719
    address: Küçük Ayasofya Caddesi
    visitMinutes: 30
    popularity: 2
    paid: false
    hours: 'Mo-Th,Sa,Su 09:00-18:00; Fr 14:30-18:00'
    description: >-
      Justinian and Theodora built the Church of Saints Sergius and Bacchus a few years before
      Hagia Sophia, and it has served as a mosque since about 1500. The mosaics are gone, but the
      marble columns, lacy capitals and a Greek inscription praising the couple survive under the
      dome. It lies ten minutes downhill from the crowds, with a tea garden in the old school
      courtyard.
    wikidata: Q1144576
  - id: istanbul-rahmi-koc-museum
    name: Rahmi M. Koç Museum
    localName: Rahmi M. Koç Müzesi
    category: family
    kind: science
    lat: 41.0423
    lon: 28.9493
    address: Hasköy Caddesi 5
    visitMinutes: 150
    popularity: 2
    paid: true
    hours: 'Tu-Fr 09:30-17:00; Sa,Su 10:00-18:00'
    stepFree: partial
    website: https://rmk-museum.org.tr
    description: >-
      An industrialist's collection of nearly everything with an engine fills an Ottoman anchor
      foundry and a dockyard on the Golden Horn. There are rows of vintage cars, a sultan's railway
      carriage, trams, aircraft and a submarine moored at the quay, with plenty of buttons to
      press. It is the surest outing in the city for children who have had enough of mosques and
      palaces.
    wikidata: Q3404565
  - id: istanbul-kuzguncuk
    name: Kuzguncuk
    category: neighbourhoods
    kind: street
    lat: 41.0362
    lon: 29.0305
    wide: true
    address: İcadiye Caddesi, Üsküdar
    visitMinutes: 75
    popularity: 2
    paid: false
    hours: '24/7'
    description: >-
      Just north of Üsküdar, one street of plane trees runs inland from the Bosphorus between
      painted wooden houses. Jews, Greeks, Armenians and Muslims long shared this village, and a
      mosque and an Armenian church still stand side by side on the shore road. Residents fought to
      keep their market garden, now allotments. Come on a weekday for breakfast, a bookshop and a
      slow wander.
  - id: istanbul-karakoy
    name: Karaköy
    category: food
    kind: cafe
    lat: 41.0238
    lon: 28.9780
    wide: true
    address: Mumhane Caddesi
    visitMinutes: 75
    popularity: 3
    paid: false
    hours: 'Mo-Su 09:00-23:00'
    stepFree: partial
    description: >-
      The old harbour quarter below Galata still sells rope and plumbing fittings at one end, while
      at the other its warehouses have turned into cafés and modern meze restaurants under trailing
      vines. It is the place to eat baklava, made here by the same family since 1949, or a spiced
      mackerel wrap from a street grill. The Galataport promenade continues along the water to
      Tophane.
    highlights:
      - Pistachio baklava with clotted cream
      - Balık dürüm, the local fish wrap
    tips:
      - Ride the Tünel funicular from here to avoid the climb to İstiklal Avenue.
